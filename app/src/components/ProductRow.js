import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizeLabel } from '@corktally/rules/products';
import { CATEGORY_LOOKS } from '../constants/choices.js';
import { useIsNarrow } from '../hooks/useRoom.js';
import { dotted } from '../utils/words.js';
import Badge from './Badge.js';
import IconTile from './IconTile.js';
import ListRow from './ListRow.js';

/** A ListRow for a product. `inCart` puts that number on its tile; `problem` replaces its size. */
export default function ProductRow({ product, detail, problem, inCart = 0, ...props }) {
  return (
    <ListRow
      {...props}
      lead={<CategoryTile category={product.category} inCart={inCart} />}
      title={product.title}
      detail={problem ?? dotted(sizeLabel(product.sizeMl), detail)}
      detailTone={problem ? 'error' : 'quiet'}
      picked={inCart > 0}
    />
  );
}

const CategoryTile = memo(function CategoryTile({ category, inCart }) {
  const size = useIsNarrow() ? 32 : 44;
  return (
    <IconTile icon={CATEGORY_LOOKS[category].icon} tone={category} size={size}>
      {inCart > 0 && (
        <View style={styles.count} role="img" aria-label={`${inCart} in cart`}>
          <Badge tone="solid" label={inCart} />
        </View>
      )}
    </IconTile>
  );
});

const styles = StyleSheet.create({
  count: { position: 'absolute', top: -6, right: -8, minWidth: 48, alignItems: 'flex-end' },
});
