/** The currencies and time zones on offer. Phones' JavaScript engines cannot list either. */
import { rawTimeZones } from '@vvo/tzdb';
import { badInput } from './Refusal.js';
import { convertToTimeZone } from './time.js';

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
const CURRENCIES = Intl.supportedValuesOf('currency');
const byLabel = (a, b) => a.label.localeCompare(b.label);

export const SHOP_OPTIONS = {
  currencies: CURRENCIES.map((code) => ({
    value: code,
    label: `${currencyNames.of(code)} (${code})`,
  }))
    // Withdrawn currencies carry their years in their names.
    .filter(({ label }) => !/\d{4}/.test(label))
    .sort(byLabel),
  timezones: rawTimeZones
    .map((zone) => ({
      value: zone.name,
      label: `${zone.name.split('/').at(-1).replaceAll('_', ' ')}, ${zone.countryName}`,
      detail: `${zone.alternativeName} · ${zone.mainCities.join(', ')}`,
      aliases: zone.group,
    }))
    .concat({ value: 'UTC', label: 'UTC', detail: 'Coordinated Universal Time' })
    .sort(byLabel),
};

export function decimalsOf(currency) {
  if (!CURRENCIES.includes(currency)) throw badInput('currency', 'Choose a currency from the list');
  return new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits;
}

/** The zone's name in its proper letter case. */
export function knownTimezone(name) {
  try {
    return convertToTimeZone(new Date(0), name).timeZoneId;
  } catch {
    throw badInput('timezone', 'Choose a time zone from the list');
  }
}
