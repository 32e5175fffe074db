import { memo, useState } from 'react';
import { formatMinorUnits } from '@corktally/rules/money';
import { saleTotal } from '@corktally/rules/sales';
import ActionButton from '../../components/ActionButton.js';
import Notice from '../../components/Notice.js';
import Segments from '../../components/Segments.js';
import Text from '../../components/Text.js';
import { PAYMENT_CHOICES } from '../../constants/choices.js';
import { usePrompts } from '../../context/PromptContext.js';
import { useShop, useTill, useTillValue } from '../../context/TillContext.js';

export function CartTotal() {
  const shop = useShop();
  const total = useTillValue(({ cart }) => saleTotal(cart.current().lines));
  return (
    shop && (
      <Text size="figure" weight="bold" figures>
        {formatMinorUnits(total, shop)}
      </Text>
    )
  );
}

export default memo(function Checkout({ onSold }) {
  const { cart, deferNotifications } = useTill();
  const { blockDoubleTap } = usePrompts();
  const [failure, setFailure] = useState(null);
  const [paymentMethod, hasProblem, saveError] = useTillValue(() => [
    cart.current().paymentMethod,
    cart.hasProblem(),
    failure?.cartId === cart.current().id && failure.error,
  ]);

  // No busy state: the save is local, and cart.complete ignores a concurrent call.
  function completeSale() {
    const { id: cartId, lines } = cart.current();
    if (lines.length === 0) return;
    blockDoubleTap();
    deferNotifications(cart.complete).then(onSold, (error) => setFailure({ cartId, error }));
  }

  return (
    <>
      <Segments
        label="Payment method"
        choices={PAYMENT_CHOICES}
        value={paymentMethod}
        onChange={cart.setPayment}
      />
      <Notice text={saveError && `The sale was not recorded. ${saveError.message}`} />
      <ActionButton label="Complete sale" disabled={hasProblem} onPress={completeSale} />
    </>
  );
});
