import { usePrompts } from '../context/PromptContext.js';
import { useTill } from '../context/TillContext.js';

/**
 * Creates a form's record under an id that is kept with its draft, so that saving again after a
 * lost reply makes no second one. Resolves to the id.
 */
export function useCreateOnce() {
  const till = useTill();
  const { ask } = usePrompts();

  return async (form, create) => {
    const id = form.values.id ?? till.newId();
    form.set('id', id);
    await till.drafts.flush();
    try {
      await till.account.call((backend) => create(backend, id));
    } catch (error) {
      if (error.code !== 'already_saved') throw error;
      await ask({ title: 'Already saved', message: error.message });
    }
    form.reset();
    await till.sync.run();
    return id;
  };
}
