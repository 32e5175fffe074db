import { useEffect, useReducer } from 'react';
import { formatMinorUnits } from '@corktally/rules/money';
import { saleTotal } from '@corktally/rules/sales';
import { usePrompts } from '../../context/PromptContext.js';
import { useTill } from '../../context/TillContext.js';
import { useAction } from '../../hooks/useAction.js';

/** The action that voids a sale, after asking, and the `timeLeft` for it as 'm:ss' or null. */
export function useVoid(sale) {
  const { sales } = useTill();
  const { ask, tell } = usePrompts();
  const [, tick] = useReducer((count) => count + 1, 0);
  const seconds = sale ? Math.floor(sales.timeToVoid(sale) / 1000) : -1;
  const isOpen = seconds >= 0;

  useEffect(() => {
    const timer = isOpen ? setInterval(tick, 1000) : undefined;
    return () => clearInterval(timer);
  }, [isOpen]);

  const action = useAction(async () => {
    const total = formatMinorUnits(saleTotal(sale.lines), sale);
    const message = `Its items go back into stock, and ${total} comes off your takings.`;
    if (
      !(await ask({
        title: 'Void this sale?',
        message,
        confirm: 'Void sale',
        cancel: 'Keep sale',
        danger: true,
      }))
    )
      return;
    // A dialog, since the button may have run out of time and gone.
    await sales.voidSale(sale.id).then(
      () => tell('Voided. The stock is back on the shelf.'),
      (error) => ask({ title: 'The sale was not voided', message: error.message }),
    );
  });

  return {
    run: action.run,
    timeLeft: isOpen
      ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
      : null,
  };
}
