import { memo, useState } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { unitCount } from '@corktally/rules/sales';
import Icon from '../../components/Icon.js';
import Line from '../../components/Line.js';
import Notice from '../../components/Notice.js';
import { Tray } from '../../components/Page.js';
import Sheet from '../../components/Sheet.js';
import Text from '../../components/Text.js';
import { gap, measure } from '../../constants/theme.js';
import { useTillValue } from '../../context/TillContext.js';
import { useIsCramped } from '../../hooks/useRoom.js';
import { plural } from '../../utils/words.js';
import { CartContents, ClearCartButton } from './CartPane.js';
import Checkout, { CartTotal } from './Checkout.js';
import LastSaleBar from './LastSaleBar.js';

function warningOf({ cart, catalogue }) {
  const { lines } = cart.current();
  const titleOf = (line) => catalogue.product(line.productId)?.title;
  const refused = lines.find(cart.problemWith);
  if (refused) return { tone: 'error', text: `${titleOf(refused)}: ${cart.problemWith(refused)}` };
  const repriced = lines.find((line) => cart.newPriceOf(line) !== undefined);
  return (
    repriced && {
      tone: 'pending',
      text: `${titleOf(repriced)} has a new price. Edit cart to see it.`,
    }
  );
}

/** The bottom of Sell on a phone: the cart in short, or the last sale while it can be voided. */
export default memo(function CartBar({ onSold }) {
  const isEmpty = useTillValue(({ cart }) => cart.current().lines.length === 0);
  const warning = useTillValue(warningOf);
  const isCramped = useIsCramped();
  const [isOpen, setOpen] = useState(false);
  if (isOpen && isEmpty) setOpen(false);

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  if (isOpen) {
    return (
      <Sheet title="Cart" action={<ClearCartButton />} onClose={() => setOpen(false)}>
        <CartContents onSold={onSold} />
      </Sheet>
    );
  }
  return (
    <>
      {isEmpty && <LastSaleBar />}
      {/* Hidden and not unmounted, so that the first tap of a sale has less to render. */}
      <Tray style={[styles.tray, isEmpty && styles.hidden]}>
        <Pressable
          role="button"
          onPress={open}
          style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
        >
          <Line style={styles.words}>
            <ItemCount />
            <Icon name="chevron-up" tone="brand" />
          </Line>
          <CartTotal />
        </Pressable>
        <Notice {...warning} />
        {!isCramped && <Checkout onSold={onSold} />}
      </Tray>
    </>
  );
});

function ItemCount() {
  const label = useTillValue(({ cart }) => plural(unitCount(cart.current().lines), 'item'));
  return (
    <Text weight="strong" style={styles.shrink}>
      {label} ·{' '}
      <Text weight="strong" tone="brand">
        Edit&nbsp;cart
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  tray: { paddingTop: gap.tiny },
  hidden: { display: 'none' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: measure.touch,
    marginBottom: -gap.tiny,
  },
  pressed: { opacity: 0.6 },
  words: { flex: 1, gap: 0 },
  shrink: { flexShrink: 1 },
});
