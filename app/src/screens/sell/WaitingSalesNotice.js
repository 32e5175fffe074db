import Notice from '../../components/Notice.js';
import { useTillValue } from '../../context/TillContext.js';
import { plural } from '../../utils/words.js';

function messageOf({ sales }) {
  const waiting = sales.othersPending();
  const sellers = [...new Set(waiting.map((sale) => sale.sellerName))].join(' and ');
  const them = waiting.length === 1 ? 'it' : 'them';
  return (
    sellers &&
    `${plural(waiting.length, 'sale is', 'sales are')} waiting on this phone. ${sellers} must sign in here to send ${them}.`
  );
}

/** Tells whoever holds the phone about pending sales that only their seller can send. */
export default function WaitingSalesNotice({ style }) {
  return (
    <Notice tone="pending" icon="clock-outline" text={useTillValue(messageOf)} style={style} />
  );
}
