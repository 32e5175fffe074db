import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDuration } from 'date-fns/formatDuration';
import { isSameYear } from 'date-fns/isSameYear';

export const timeText = (time) => format(time, 'h:mm a');

function dayText(time, now) {
  const name = ['Today', 'Yesterday'][differenceInCalendarDays(now, time)];
  return name ?? format(time, isSameYear(time, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

export const momentText = (time, now) => `${dayText(time, now)}, ${timeText(time)}`;

/** Records with an `at`, as `[day, records]` in their order. */
export function byDay(records, now) {
  const days = new Map();
  for (const record of records) {
    const day = new Date(record.at).toDateString();
    if (!days.has(day)) days.set(day, []);
    days.get(day).push(record);
  }
  return [...days.values()].map((ofDay) => [dayText(ofDay[0].at, now), ofDay]);
}

export const isoDate = (date) => format(date, 'yyyy-MM-dd');

/** Returns text such as '5 hours 30 minutes ahead' or '1 hour behind'. */
export function formatClockDifference(differenceMinutes) {
  const duration = {
    hours: Math.floor(Math.abs(differenceMinutes) / 60),
    minutes: Math.abs(differenceMinutes) % 60,
  };
  return `${formatDuration(duration)} ${differenceMinutes > 0 ? 'ahead' : 'behind'}`;
}
