import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMinorUnits, parseMinorUnits } from '@corktally/rules/money';
import { sizeLabel } from '@corktally/rules/products';
import Chips from '../../components/Chips.js';
import Notice from '../../components/Notice.js';
import Text from '../../components/Text.js';
import TextField from '../../components/TextField.js';
import { CATEGORY_CHOICES, CATEGORY_LOOKS } from '../../constants/choices.js';
import { gap } from '../../constants/theme.js';
import { useShop, useTillValue } from '../../context/TillContext.js';
import { useIsNarrow } from '../../hooks/useRoom.js';
import { brandsLike } from '../../services/catalogue/search.js';

/** The fields of the product form. With a `stockLabel`, it also asks how many there are. */
export default function ProductFields({ form, stockLabel }) {
  const { brand, category, sizeMl, salePrice, costPrice } = form.values;
  const isNewProduct = Boolean(stockLabel);
  const products = useTillValue(({ catalogue }) => catalogue.all());
  const brands = useMemo(() => brandsLike(products, brand), [products, brand]);
  const pair = useIsNarrow() ? {} : { row: styles.pair, half: styles.half };
  const sizes = CATEGORY_LOOKS[category].sizes.map((ml) => ({
    value: String(ml),
    label: sizeLabel(ml),
  }));

  function chooseBrand(chosen) {
    form.set('brand', chosen);
    form.focus('name');
  }

  return (
    <>
      <View>
        <TextField
          label="Brand"
          hint={isNewProduct && 'Such as Jameson'}
          autoCapitalize="words"
          autoCorrect={false}
          {...form.field('brand', 'name')}
        />
        {brands.length > 0 && (
          <Chips
            label="Brands in this shop"
            choices={brands.map((name) => ({ value: name, label: name }))}
            onChange={chooseBrand}
          />
        )}
      </View>
      <TextField
        label="Name"
        hint={isNewProduct && 'Such as Irish Whiskey'}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.field('name', 'sizeMl')}
      />
      <View style={styles.snug}>
        <Chips
          label="Category"
          choices={CATEGORY_CHOICES}
          value={category}
          onChange={(chosen) => form.set('category', chosen)}
        />
      </View>
      <View style={styles.beforeNext}>
        <TextField label="Size in ml" inputMode="numeric" {...form.field('sizeMl', 'salePrice')} />
        <Chips
          label="Common sizes"
          choices={sizes}
          value={sizeMl}
          onChange={(chosen) => form.set('sizeMl', chosen)}
        />
      </View>
      <View style={styles.group}>
        <View style={[styles.group, pair.row]}>
          <TextField
            label="Sale price"
            inputMode="decimal"
            style={pair.half}
            {...form.field('salePrice', 'costPrice')}
          />
          <TextField
            label="Cost price"
            inputMode="decimal"
            style={pair.half}
            {...form.field('costPrice', stockLabel ? 'openingStock' : 'reorderLevel')}
          />
        </View>
        <Margin salePrice={salePrice} costPrice={costPrice} />
      </View>
      <View style={[styles.group, pair.row]}>
        {stockLabel && (
          <TextField
            label={stockLabel}
            hint="Optional. Bottles or cans, not cases"
            inputMode="numeric"
            style={pair.half}
            {...form.field('openingStock', 'reorderLevel')}
          />
        )}
        <TextField
          label="Reorder level"
          hint="Optional. Stock under this shows as Low"
          inputMode="numeric"
          style={pair.half}
          {...form.field('reorderLevel', 'barcode')}
        />
      </View>
      <TextField
        label="Barcode (optional)"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('barcode')}
      />
    </>
  );
}

function Margin({ salePrice, costPrice }) {
  const shop = useShop();
  const price = parseMinorUnits(salePrice, shop).value;
  const margin = price - parseMinorUnits(costPrice, shop).value;

  if (margin < 0)
    return (
      <Notice
        tone="low"
        text={`Sale price is below cost. You lose ${formatMinorUnits(-margin, shop)} on each one.`}
      />
    );
  if (Number.isNaN(margin))
    return (
      <Text size="small" tone="quiet">
        In {shop.currency}, for one. Cost is what you pay your supplier.
      </Text>
    );
  return (
    <Text size="small" weight="strong" tone="brand">
      Margin {formatMinorUnits(margin, shop)}
      {price > 0 && ` (${Math.round((100 * margin) / price)}%)`}
    </Text>
  );
}

const styles = StyleSheet.create({
  group: { gap: gap.small },
  pair: { flexDirection: 'row' },
  half: { flex: 1 },
  snug: { marginVertical: -gap.small },
  beforeNext: { marginBottom: -gap.small },
});
