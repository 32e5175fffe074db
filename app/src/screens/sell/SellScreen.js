import { useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { measure, palette } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useRoom.js';
import CartBar from './CartBar.js';
import CartPane from './CartPane.js';
import Receipt from './Receipt.js';
import Shelf from './Shelf.js';

export default function SellScreen() {
  const isWide = useIsWide();
  const shelf = useRef(null);
  const [receiptId, setReceiptId] = useState(null);

  const closeReceipt = useCallback(() => setReceiptId(null), []);
  const startNewSale = useCallback(() => {
    setReceiptId(null);
    shelf.current.startOver();
  }, []);

  function onSold(sale) {
    Keyboard.dismiss();
    setReceiptId(sale.id);
  }

  const receipt = receiptId && (
    <Receipt key={receiptId} saleId={receiptId} onClose={startNewSale} />
  );
  const isCovered = Boolean(receipt) && !isWide;

  return (
    <View style={styles.screen}>
      {/* Hidden, not removed, so that the next sale starts at once. */}
      <View style={[styles.fill, isCovered && styles.hidden]}>
        <Shelf ref={shelf} onAdd={closeReceipt} />
        {!isWide && !receipt && <CartBar onSold={onSold} />}
      </View>
      {isWide ? (
        <View style={styles.pane}>{receipt ?? <CartPane onSold={onSold} />}</View>
      ) : (
        receipt
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  pane: { width: measure.cartPane, borderLeftWidth: 1, borderLeftColor: palette.line },
});
