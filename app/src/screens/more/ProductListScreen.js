import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { formatMinorUnits } from '@corktally/rules/money';
import ActionButton from '../../components/ActionButton.js';
import Chips from '../../components/Chips.js';
import Page, { ListTools } from '../../components/Page.js';
import ProductList from '../../components/ProductList.js';
import ProductRow from '../../components/ProductRow.js';
import SearchField from '../../components/SearchField.js';
import { useShop, useTillValue } from '../../context/TillContext.js';
import { useProductSearch } from '../../hooks/useProductSearch.js';

const SHELVES = [
  { value: false, label: 'Selling' },
  { value: true, label: 'Archived' },
];

const renderPriceRow = (id) => <PriceRow id={id} />;

export default function ProductListScreen({ navigation }) {
  const [archived, setArchived] = useState(false);
  const listing = useProductSearch(archived, (product) => product.archived === archived, {
    archived,
  });

  return (
    <Page
      list
      footer={
        <ActionButton
          icon="plus"
          label="Add product"
          onPress={() => navigation.navigate('ProductEditor')}
        />
      }
    >
      <ListTools>
        <SearchField
          value={listing.query}
          onFocus={listing.prepareSearch}
          onChangeText={listing.setQuery}
        />
        <Chips label="Show" choices={SHELVES} value={archived} onChange={setArchived} />
      </ListTools>
      <ProductList
        listing={listing}
        nothing={archived ? 'Nothing is archived' : undefined}
        renderRow={renderPriceRow}
      />
    </Page>
  );
}

const PriceRow = memo(function PriceRow({ id }) {
  const navigation = useNavigation();
  const shop = useShop();
  const product = useTillValue(({ catalogue }) => catalogue.product(id));
  if (!product) return null;
  return (
    <ProductRow
      product={product}
      value={formatMinorUnits(product.salePrice, shop)}
      note={product.costPrice !== undefined && `Cost ${formatMinorUnits(product.costPrice, shop)}`}
      onPress={() => navigation.navigate('ProductEditor', { productId: id })}
    />
  );
});
