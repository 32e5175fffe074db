import { useMemo } from 'react';
import { usePrompts } from '../../context/PromptContext.js';
import { useTill } from '../../context/TillContext.js';
import { useAction } from '../../hooks/useAction.js';
import { countText, plural } from '../../utils/words.js';

export const BATCH_NAMES = { receive: 'delivery', count: 'count' };

export function useBatchDraft(mode, onlyProductId) {
  const till = useTill();
  return useMemo(() => till.batchDraft(mode, onlyProductId), [till, mode, onlyProductId]);
}

function describeEdits({ remaining, overSaved, noteLost }) {
  const saved = overSaved
    .map(({ product, qty }) => `${product.title} (${countText(qty)})`)
    .join(', ');
  return [
    'It got through the first time you confirmed it, before your latest changes.',
    remaining > 0 &&
      `What you have added since is not saved yet: ${plural(remaining, 'product')}. Check it and confirm again.`,
    saved &&
      `Already saved: ${saved}. If that is wrong, open the product under Stock and tap Count this.`,
    noteLost && 'The note stays as you first typed it.',
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Confirm. Calls `onDone` when nothing is left of the draft, else `onMore` for another look. */
export function useConfirmBatch(draft, { onDone, onMore }) {
  const { ask, tell } = usePrompts();
  const name = BATCH_NAMES[draft.mode];

  return useAction(async () => {
    const result = await draft.confirm();
    if (result.outcome === 'saved') tell(`The ${name} is saved. Stock is up to date.`);
    if (result.outcome === 'edited')
      await ask({ title: `This ${name} was already saved`, message: describeEdits(result) });
    if (draft.rows().length === 0) return onDone();

    await onMore?.();
    if (result.outcome === 'unanswered')
      throw new Error('Answer the question about the count first');
  });
}
