import { formatMoney } from '@corktally/rules/money';
import { saleTotal } from '@corktally/rules/sales';
import MainAction from '../../components/MainAction.js';
import Segments from '../../components/Segments.js';
import Text from '../../components/Text.js';
import { PAYMENT_CHOICES } from '../../constants/choices.js';
import { useShop, useTill, useTillValue } from '../../context/TillContext.js';
import { useAction } from '../../hooks/useAction.js';

const explain = (error) => `The sale was not recorded. ${error.message}`;

export function CartTotal() {
  const shop = useShop();
  const total = useTillValue(({ cart }) => saleTotal(cart.current().lines));
  return (
    shop && (
      <Text size="figure" weight="bold" figures>
        {formatMoney(total, shop)}
      </Text>
    )
  );
}

export default function Checkout({ onSold }) {
  const { cart } = useTill();
  const [paymentMethod, canComplete] = useTillValue(() => [
    cart.current().paymentMethod,
    cart.canComplete(),
  ]);
  const complete = useAction(async () => onSold(await cart.complete()));

  return (
    <>
      <Segments
        label="Payment method"
        choices={PAYMENT_CHOICES}
        value={paymentMethod}
        onChange={cart.setPayment}
      />
      {/* No spinner: the save is local, and done before one could be seen. */}
      <MainAction
        label="Complete sale"
        action={complete}
        explain={explain}
        busy={false}
        disabled={!canComplete}
      />
    </>
  );
}
