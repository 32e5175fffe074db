import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';
import { useState } from 'react';
import { checkInput } from '@corktally/rules/fields';
import { shopInput } from '@corktally/rules/inputs';
import MainAction from '../../components/MainAction.js';
import Page from '../../components/Page.js';
import PickerField from '../../components/PickerField.js';
import { QueryState } from '../../components/States.js';
import Text from '../../components/Text.js';
import TextField from '../../components/TextField.js';
import { useCreateOnce } from '../../hooks/useCreateOnce.js';
import { useForm } from '../../hooks/useForm.js';
import { useServer } from '../../hooks/useServer.js';

function phoneSettings() {
  const [{ currencyCode, regionCode }] = getLocales();
  // Browsers know the region but not its currency.
  return {
    currency: currencyCode ?? countryToCurrency[regionCode] ?? '',
    timezone: getCalendars()[0].timeZone ?? '',
  };
}

export default function ShopForm({ intro, onCreated, children }) {
  const options = useServer(['shopOptions'], (backend) => backend.fetchShopOptions());
  const [defaults] = useState(phoneSettings);
  const createOnce = useCreateOnce();
  const form = useForm({
    draftName: 'shop',
    initial: { name: '', ...defaults },
    check: (values) => checkInput(shopInput, values),
    save: (shop) =>
      createOnce(form, (backend, id) => backend.addShop({ ...shop, id })).then(onCreated),
  });

  function picker(name, label, choices) {
    // A phone may know its zone by an older name, such as Asia/Calcutta.
    const value = form.values[name];
    const listed =
      choices.find((choice) => choice.value === value) ??
      choices.find((choice) => choice.aliases?.includes(value));
    return (
      <PickerField
        label={label}
        choices={choices}
        value={listed?.value ?? value}
        error={form.errors[name]}
        onChange={(chosen) => form.set(name, chosen)}
      />
    );
  }

  return (
    <Page footer={options.data && <MainAction label="Create shop" action={form.submit} />}>
      {intro}
      {options.data ? (
        <>
          <TextField label="Shop name" autoCapitalize="words" {...form.field('name')} />
          {picker('currency', 'Currency', options.data.currencies)}
          {picker('timezone', 'Time zone', options.data.timezones)}
          <Text size="small" tone="quiet">
            Check these now: they cannot be changed later. The shop’s day ends at midnight in its
            time zone.
          </Text>
        </>
      ) : (
        <QueryState query={options} />
      )}
      {children}
    </Page>
  );
}
