import { ScrollView, StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton.js';
import Line from '../../components/Line.js';
import { EmptyState } from '../../components/States.js';
import Text from '../../components/Text.js';
import { gap, palette } from '../../constants/theme.js';
import { usePrompts } from '../../context/PromptContext.js';
import { useTill, useTillValue } from '../../context/TillContext.js';
import { useIsCramped } from '../../hooks/useRoom.js';
import CartLine from './CartLine.js';
import Checkout, { CartTotal } from './Checkout.js';
import LastSaleBar from './LastSaleBar.js';

const CLEAR = {
  title: 'Clear the cart?',
  message: 'Nothing is sold.',
  confirm: 'Clear cart',
  cancel: 'Keep it',
  danger: true,
};

/** The cart beside the list, on a wide screen. */
export default function CartPane({ onSold }) {
  const isEmpty = useTillValue(({ cart }) => cart.current().lines.length === 0);
  return (
    <View style={styles.pane}>
      <Line style={styles.header}>
        <Text size="title" weight="bold" role="heading" grow>
          Cart
        </Text>
        {!isEmpty && <ClearCartButton />}
      </Line>
      {isEmpty ? (
        <>
          <EmptyState
            icon="cart-outline"
            title="The cart is empty"
            message="Tap a product to add it."
          />
          <LastSaleBar />
        </>
      ) : (
        <CartContents onSold={onSold} />
      )}
    </View>
  );
}

export function ClearCartButton() {
  const { cart } = useTill();
  const { ask } = usePrompts();

  async function clear() {
    if (cart.current().lines.length === 1 || (await ask(CLEAR))) cart.clear();
  }

  return <ActionButton kind="text" label="Clear" onPress={clear} />;
}

export function CartContents({ onSold }) {
  const lines = useTillValue(({ cart }) => cart.current().lines);
  const isCramped = useIsCramped();
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.inset}>
        {lines.map((line) => (
          <CartLine key={line.productId} line={line} />
        ))}
      </ScrollView>
      <View style={[styles.inset, styles.checkout]}>
        <Line>
          <Text weight="strong" grow>
            Total
          </Text>
          <CartTotal />
        </Line>
        {!isCramped && <Checkout onSold={onSold} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, paddingBottom: 12, backgroundColor: palette.card },
  header: { minHeight: 56, paddingLeft: gap.medium, paddingRight: gap.tiny },
  inset: { paddingHorizontal: gap.medium },
  checkout: { paddingTop: gap.small, gap: gap.small },
});
