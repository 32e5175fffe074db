import { useEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';

/**
 * Moves the keyboard from row to row of a list of `products`, and keeps the row in use in
 * view. After the last row it calls `onEnd`.
 */
export function useRowFocus(products, onEnd) {
  const list = useRef(null);
  const latest = useRef(null);
  const inUse = useRef(null);
  const wanted = useRef(null);
  useEffect(() => {
    latest.current = { products, onEnd };
  });

  const rows = useMemo(() => {
    const fields = new Map();

    const findIndex = (id) => latest.current.products.findIndex((product) => product.id === id);

    // scrollToItem ignores a product that is past the list's page, where scrollToIndex throws.
    function reveal(id) {
      const item = latest.current.products[findIndex(id)];
      if (item) list.current?.scrollToItem({ item, viewPosition: 0.5 });
    }

    /** Focuses the row's field: now, or as soon as the row is drawn. */
    function goTo(id) {
      wanted.current = fields.has(id) ? null : id;
      fields.get(id)?.focus();
    }

    return {
      /** For a row that the list is about to be narrowed to. */
      expect(id) {
        wanted.current = id;
      },
      settle: () => wanted.current && goTo(wanted.current),
      noteFocus(id) {
        inUse.current = id;
      },
      revealInUse: () => reveal(inUse.current),

      register(id, field) {
        fields.set(id, field);
        if (wanted.current === id) goTo(id);
        return () => {
          // Another row may have taken over this id before a deferred row releases it.
          if (fields.get(id) === field) fields.delete(id);
        };
      },

      next(id) {
        const following = latest.current.products[findIndex(id) + 1]?.id;
        if (!following) return latest.current.onEnd();
        goTo(following);
        return reveal(following);
      },
    };
  }, []);

  useEffect(() => {
    rows.settle();
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => rows.noteFocus(null));
    return () => subscription.remove();
  }, [rows]);

  return { list, rows };
}
