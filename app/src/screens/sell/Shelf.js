import { memo, useCallback, useImperativeHandle, useRef, useState } from 'react';
import { formatMinorUnits } from '@corktally/rules/money';
import { StockBadge } from '../../components/Badge.js';
import Chips from '../../components/Chips.js';
import Notice from '../../components/Notice.js';
import { ListTools } from '../../components/Page.js';
import ProductList from '../../components/ProductList.js';
import ProductRow from '../../components/ProductRow.js';
import SearchField from '../../components/SearchField.js';
import { CATEGORY_CHOICES } from '../../constants/choices.js';
import { usePrompts } from '../../context/PromptContext.js';
import { useTill, useTillValue } from '../../context/TillContext.js';
import { createCategoryFilter, useProductSearch } from '../../hooks/useProductSearch.js';
import { useIsCramped } from '../../hooks/useRoom.js';
import { useScanner } from '../../hooks/useScanner.js';
import { countText } from '../../utils/words.js';

const CATEGORIES = [{ value: 'all', label: 'All' }, ...CATEGORY_CHOICES];

/** The products on sale. A tap or a scan adds one to the cart. */
export default memo(function Shelf({ ref, onAdd }) {
  const { account, cart, stock } = useTill();
  const { tell } = usePrompts();
  const isCramped = useIsCramped();
  const searchField = useRef(null);
  const usedScanner = useRef(false);
  const [category, setCategory] = useState('all');
  const [refused, setRefused] = useState();
  const listing = useProductSearch(category, createCategoryFilter(category));

  const add = useCallback(
    (productId) => {
      const problem = cart.addOne(productId);
      const onHand = stock.onHand(productId);
      setRefused(problem && { productId, problem, onHand, cartId: cart.current().id });
      if (!problem) onAdd();
      else if (onHand <= 0) {
        tell(
          `Have some on the shelf? ${account.may('moveStock') ? 'Receive or count it under Stock.' : 'Ask a manager to count it.'}`,
        );
      }
      return problem;
    },
    [account, cart, stock, onAdd, tell],
  );

  const renderRow = useCallback(
    (id) => (
      <ShelfRow id={id} refused={refused?.productId === id ? refused : undefined} onAdd={add} />
    ),
    [refused, add],
  );

  const scanner = useScanner({
    setQuery: listing.setQuery,
    showAll: () => setCategory('all'),
    onFound(product) {
      usedScanner.current = true;
      const problem = add(product.id);
      return problem && `${product.title}: ${problem}`;
    },
  });

  useImperativeHandle(ref, () => ({
    startOver() {
      scanner.onChangeText('');
      setCategory('all');
      listing.relist();
      // Once the shelf is showing again: a hidden field takes no focus.
      if (usedScanner.current) setTimeout(() => searchField.current?.focus());
      usedScanner.current = false;
    },
  }));

  return (
    <>
      <ListTools>
        <SearchField
          ref={searchField}
          value={listing.query}
          onFocus={listing.prepareSearch}
          onChangeText={scanner.onChangeText}
          onEnter={scanner.onEnter}
        />
        {!isCramped && (
          <Chips label="Category" choices={CATEGORIES} value={category} onChange={setCategory} />
        )}
        <Notice {...scanner.notice} />
      </ListTools>
      <ProductList offersAddProduct listing={listing} renderRow={renderRow} />
    </>
  );
});

const ShelfRow = memo(function ShelfRow({ id, refused, onAdd }) {
  const { shop, product, inCart, onHand, status, problem } = useTillValue(
    ({ account, catalogue, cart, stock }) => {
      const standing = stock.standing(id);
      const stillRefused =
        refused?.cartId === cart.current().id && refused.onHand === standing.onHand;
      return {
        ...standing,
        shop: account.shop(),
        product: catalogue.product(id),
        inCart: cart.qtyOf(id),
        problem: stillRefused ? refused.problem : undefined,
      };
    },
  );
  if (!product) return null;

  return (
    <ProductRow
      product={product}
      inCart={inCart}
      problem={problem}
      value={formatMinorUnits(product.salePrice, shop)}
      badge={<StockBadge status={status} />}
      note={!problem && `${countText(onHand)} in stock`}
      onPress={() => onAdd(id)}
    />
  );
});
