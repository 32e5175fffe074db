import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMinorUnits } from '@corktally/rules/money';
import { productLabel, sizeLabel } from '@corktally/rules/products';
import { lineTotal } from '@corktally/rules/sales';
import Line from '../../components/Line.js';
import Notice from '../../components/Notice.js';
import NumberField from '../../components/NumberField.js';
import RoundButton from '../../components/RoundButton.js';
import Text from '../../components/Text.js';
import { FieldError } from '../../components/TextField.js';
import { gap, palette } from '../../constants/theme.js';
import { useShop, useTill, useTillValue } from '../../context/TillContext.js';
import { dotted } from '../../utils/words.js';

export default memo(function CartLine({ line }) {
  const { cart, catalogue } = useTill();
  const shop = useShop();
  const { productId, qty } = line;
  const [product, problem, newPrice] = useTillValue(() => [
    catalogue.product(productId),
    cart.problemWith(line),
    cart.newPriceOf(line),
  ]);
  if (!product) return null;

  const name = productLabel(product);
  const step = (by) => () => cart.setQty(productId, String(qty + by));

  return (
    <View style={styles.line}>
      <Line style={styles.top}>
        <Text weight="strong" numberOfLines={2} grow>
          {product.title}
        </Text>
        <Text weight="strong" figures>
          {formatMinorUnits(lineTotal(line), shop)}
        </Text>
      </Line>
      <Line>
        <View style={styles.detail}>
          <Text size="small" tone="quiet">
            {dotted(sizeLabel(product.sizeMl), formatMinorUnits(line.unitPrice, shop))}
          </Text>
          <FieldError error={problem} />
        </View>
        {qty > 1 ? (
          <RoundButton tinted icon="minus" label={`One less ${name}`} onPress={step(-1)} />
        ) : (
          <RoundButton
            tinted
            icon="trash-can-outline"
            label={`Remove ${name}`}
            onPress={() => cart.remove(productId)}
          />
        )}
        <NumberField
          label={`Quantity of ${name}`}
          value={line.text}
          invalid={Boolean(problem)}
          onChangeText={(text) => cart.setQty(productId, text)}
          style={styles.qty}
        />
        <RoundButton tinted icon="plus" label={`One more ${name}`} onPress={step(1)} />
      </Line>
      {newPrice !== undefined && (
        <Notice
          tone="pending"
          text={`The price is now ${formatMinorUnits(newPrice, shop)}`}
          action={{ label: 'Use it', onPress: () => cart.reprice(productId) }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    gap: gap.tiny,
    paddingVertical: gap.small,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  top: { alignItems: 'flex-start' },
  detail: { flex: 1 },
  qty: { width: 56 },
});
