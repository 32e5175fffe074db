import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { measure, palette } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useRoom.js';
import CartBar from './CartBar.js';
import CartPane from './CartPane.js';
import Receipt from './Receipt.js';
import Shelf from './Shelf.js';

export default function SellTabScreen() {
  const isWide = useIsWide();
  const shelf = useRef(null);
  const [saleId, setSaleId] = useState(null);
  const [isReceiptOpen, setIsReceiptOpen] = useState(false);

  const closeReceipt = useCallback(() => setIsReceiptOpen(false), []);
  const startNewSale = useCallback(() => {
    setIsReceiptOpen(false);
    shelf.current.startOver();
  }, []);

  const showReceipt = useCallback((sale) => {
    Keyboard.dismiss();
    setSaleId(sale.id);
    setIsReceiptOpen(true);
  }, []);

  const isCovered = isReceiptOpen && !isWide;
  // inert restyles every covered element, so it waits until the receipt is painted.
  const isInert = useDeferredValue(isCovered) && isCovered;

  return (
    <View style={styles.screen}>
      {/* The receipt is an overlay, so that the list keeps its native views and its layout. */}
      <View style={styles.fill} collapsable={false} aria-hidden={isCovered} inert={isInert}>
        <Shelf ref={shelf} onAdd={closeReceipt} />
        {!isWide && <CartBar onSold={showReceipt} />}
      </View>
      {isWide && !isReceiptOpen && (
        <View style={styles.pane}>
          <CartPane onSold={showReceipt} />
        </View>
      )}
      {/* Hidden between sales, since updating a receipt is faster than mounting one. */}
      <View style={[isWide ? styles.pane : styles.overlay, !isReceiptOpen && styles.hidden]}>
        {saleId && <Receipt saleId={saleId} isOpen={isReceiptOpen} onClose={startNewSale} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  overlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: palette.page,
  },
  pane: { width: measure.cartPane, borderLeftWidth: 1, borderLeftColor: palette.line },
});
