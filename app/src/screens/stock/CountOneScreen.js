import Card from '../../components/Card.js';
import MainAction from '../../components/MainAction.js';
import Page from '../../components/Page.js';
import TextField from '../../components/TextField.js';
import { useTillValue } from '../../context/TillContext.js';
import { stockFailure } from '../../utils/words.js';
import BatchRow from './BatchRow.js';
import OldDraftNotice from './OldDraftNotice.js';
import { useBatchDraft, useConfirmBatch } from './useBatch.js';

/** Corrects one product: a breakage, or a mistyped delivery. */
export default function CountOneScreen({ navigation, route }) {
  const { productId } = route.params;
  const draft = useBatchDraft('count', productId);
  const [note, isReady] = useTillValue(() => [draft.note(), draft.getTally().validCount > 0]);
  const confirm = useConfirmBatch(draft, { onDone: () => navigation.popTo('Tabs') });

  return (
    <Page
      footer={
        <MainAction
          label="Confirm count"
          action={confirm}
          explain={stockFailure}
          disabled={!isReady}
        />
      }
    >
      <OldDraftNotice draft={draft} />
      <Card title="How many are there now?">
        <BatchRow draft={draft} productId={productId} autoFocus />
      </Card>
      <TextField
        label="Note (optional)"
        hint="Such as “Two broken”"
        value={note}
        onChangeText={draft.setNote}
      />
    </Page>
  );
}
