import { formatMinorUnits } from '@corktally/rules/money';
import { sumOf, unitCount } from '@corktally/rules/sales';
import CardList, { section } from '../../components/CardList.js';
import Figures from '../../components/Figures.js';
import MainAction from '../../components/MainAction.js';
import Notice from '../../components/Notice.js';
import Page from '../../components/Page.js';
import TextField from '../../components/TextField.js';
import { useIsOffline, useShop, useTillValue } from '../../context/TillContext.js';
import { useHeader } from '../../hooks/useHeader.js';
import { useServer } from '../../hooks/useServer.js';
import { shelfOrder } from '../../services/catalogue/search.js';
import { isDifferent } from '../../services/stock/batchTally.js';
import { countText, stockFailure } from '../../utils/words.js';
import { CountedRow, DeliveredRow } from './ReviewRows.js';
import { BATCH_NAMES, useBatchDraft, useConfirmBatch } from './useBatch.js';

const costOf = (row) => row.qty * (row.product.costPrice ?? 0);

const MODES = {
  receive: {
    Row: DeliveredRow,
    noteLabel: 'Supplier note (optional)',
    figures: (rows, shop) => [
      ['Total at cost', formatMinorUnits(sumOf(rows, costOf), shop)],
      ['Products', countText(rows.length)],
      ['Units', countText(unitCount(rows))],
    ],
    sections: (rows) => ({
      'Counted since you typed them': rows.filter((row) => row.countedSince),
      Changes: rows.filter((row) => !row.countedSince),
    }),
  },
  count: {
    Row: CountedRow,
    noteLabel: 'Note (optional)',
    figures: (rows) => [
      ['Counted', countText(rows.length)],
      ['Match', countText(rows.length - rows.filter(isDifferent).length)],
      ['Different', countText(rows.filter(isDifferent).length)],
    ],
    sections: (rows) => ({
      Changes: rows.filter(isDifferent),
      'No change': rows.filter((row) => !isDifferent(row)),
    }),
  },
};

export default function ReviewScreen({ navigation, route }) {
  const { mode } = route.params;
  const { Row, noteLabel, figures, sections } = MODES[mode];
  const name = BATCH_NAMES[mode];
  const shop = useShop();
  const isOffline = useIsOffline();
  const draft = useBatchDraft(mode);
  const preview = useServer(['review', mode], draft.preview);
  const confirm = useConfirmBatch(draft, {
    onDone: () => navigation.popTo('Tabs'),
    onMore: preview.refetch,
  });
  useHeader(`Review ${name}`);
  // The rows depend on the draft, the queue and the stock alike.
  useTillValue(({ store }) => store.getState().revision);

  const rows = draft
    .reviewRows(preview.data?.standings)
    .sort((a, b) => shelfOrder(a.product, b.product));
  const header = (
    <>
      <Figures figures={figures(rows, shop)} />
      <Notice
        tone="pending"
        text={
          preview.data?.recorded &&
          `This ${name} already got through. Confirm will not save it twice.`
        }
      />
      <Notice
        tone="low"
        text={
          isOffline &&
          `Not confirmed yet. Your ${name} is kept on this phone, to confirm when you are online.`
        }
      />
      <TextField label={noteLabel} value={draft.note()} onChangeText={draft.setNote} />
    </>
  );
  const footer = (
    <>
      <Notice
        tone="pending"
        text={rows.length > 0 && !confirm.error && preview.error && stockFailure(preview.error)}
      />
      <MainAction label={`Confirm ${name}`} action={confirm} explain={stockFailure} />
    </>
  );

  return (
    <Page list footer={footer}>
      <CardList
        items={Object.entries(sections(rows)).flatMap(([heading, listed]) =>
          section(heading, listed),
        )}
        renderRow={(row) => <Row row={row} draft={draft} />}
        header={header}
      />
    </Page>
  );
}
