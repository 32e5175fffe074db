import { useCallback, useRef, useState } from 'react';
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
  const [receiptId, setReceiptId] = useState(null);

  const closeReceipt = useCallback(() => setReceiptId(null), []);
  const startNewSale = useCallback(() => {
    setReceiptId(null);
    shelf.current.startOver();
  }, []);

  const showReceipt = useCallback((sale) => {
    Keyboard.dismiss();
    setReceiptId(sale.id);
  }, []);

  const receipt = receiptId && (
    <Receipt key={receiptId} saleId={receiptId} onClose={startNewSale} />
  );
  const isCovered = Boolean(receipt) && !isWide;

  return (
    <View style={styles.screen}>
      {/* The receipt is an overlay, so that the list keeps its native views and its layout. */}
      <View style={styles.fill} collapsable={false} aria-hidden={isCovered} inert={isCovered}>
        <Shelf ref={shelf} onAdd={closeReceipt} />
        {!isWide && !receipt && <CartBar onSold={showReceipt} />}
      </View>
      {isWide && <View style={styles.pane}>{receipt ?? <CartPane onSold={showReceipt} />}</View>}
      {isCovered && <View style={[StyleSheet.absoluteFill, styles.overlay]}>{receipt}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  overlay: { flexDirection: 'row', justifyContent: 'center', backgroundColor: palette.page },
  pane: { width: measure.cartPane, borderLeftWidth: 1, borderLeftColor: palette.line },
});
