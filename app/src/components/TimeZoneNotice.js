import { useTillValue } from '../context/TillContext.js';
import { formatClockDifference } from '../utils/dates.js';
import Notice from './Notice.js';

function getOffsetDifferenceMinutes({ account, clock }) {
  const phoneOffsetMinutes = -new Date(clock.now()).getTimezoneOffset();
  return (account.shop()?.utcOffsetMinutes ?? phoneOffsetMinutes) - phoneOffsetMinutes;
}

/** For screens that show times. Renders only if the phone is not in the shop's time zone. */
export default function TimeZoneNotice() {
  const differenceMinutes = useTillValue(getOffsetDifferenceMinutes);
  if (differenceMinutes === 0) return null;
  return (
    <Notice
      tone="pending"
      icon="clock-outline"
      text={`Times here are this phone’s. The shop’s clock is ${formatClockDifference(differenceMinutes)}.`}
    />
  );
}
