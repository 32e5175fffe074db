import { useState } from 'react';
import { useTill, useTillValue } from '../context/TillContext.js';
import { useAction } from './useAction.js';

const withoutSecrets = ({ password, code, ...others }) => others;

const byField = (errors) =>
  Object.fromEntries(errors.map(({ field, message }) => [field, message]));

/**
 * A form's values, errors and submit. `check(values)` returns `{ value }` or `{ errors }`, and
 * `save(value)` sends it. With a `draftName`, what is typed outlives Back and a restart.
 */
export function useForm({ draftName, initial, check, save }) {
  const till = useTill();
  const [key] = useState(() => draftName && `form:${till.account.scope()}:${draftName}`);
  const [inputs] = useState(() => new Map());
  const drafted = useTillValue(({ drafts }) => drafts.get(key));
  const [unsaved, setUnsaved] = useState({});
  const [errors, setErrors] = useState({});
  const [isLeftOver, setLeftOver] = useState(Boolean(drafted));
  const values = { ...initial, ...unsaved, ...drafted };

  function showErrors(list) {
    setErrors(byField(list));
    const first = Object.keys(initial).find((name) => name in byField(list));
    inputs.get(first)?.focus();
  }

  const submit = useAction(async (...extras) => {
    const { value, errors: found } = check(values);
    if (found) return showErrors(found);
    try {
      await save(value, ...extras);
    } catch (error) {
      if (!error.errors?.some(({ field }) => field in initial)) throw error;
      showErrors(error.errors);
    }
  });

  function set(name, value) {
    if (key && name in withoutSecrets({ [name]: value }))
      till.drafts.set(key, { ...withoutSecrets(unsaved), ...till.drafts.get(key), [name]: value });
    else setUnsaved((before) => ({ ...before, [name]: value }));
    setErrors(({ [name]: mended, ...others }) => others);
    submit.forget();
  }

  return {
    values,
    isLeftOver,
    errors,
    set,
    submit,

    reset(kept) {
      if (key) till.drafts.set(key, kept);
      setUnsaved({});
      setErrors({});
      setLeftOver(false);
    },

    /** Starts the next record from these values. They join the draft once more is typed. */
    keep: setUnsaved,

    focus: (name) => inputs.get(name)?.focus(),

    /** Props for a TextField. Its Enter key goes to `next`, or submits if that is 'submit'. */
    field: (name, next) => ({
      ref: (input) => void inputs.set(name, input),
      value: values[name],
      error: errors[name],
      onChangeText: (text) => set(name, text),
      ...(next === 'submit' && { returnKeyType: 'go', onSubmitEditing: () => submit.run() }),
      ...(next in initial && {
        returnKeyType: 'next',
        blurOnSubmit: false,
        onSubmitEditing: () => inputs.get(next)?.focus(),
      }),
    }),
  };
}
