import { checkInput } from '@corktally/rules/fields';
import { restoreInput } from '@corktally/rules/inputs';
import { formatMinorUnits } from '@corktally/rules/money';
import { PAYMENT_NAMES } from '@corktally/rules/sales';
import Badge from '../../components/Badge.js';
import CardList, { section } from '../../components/CardList.js';
import ListRow from '../../components/ListRow.js';
import MainAction from '../../components/MainAction.js';
import Notice from '../../components/Notice.js';
import Page from '../../components/Page.js';
import { QueryState } from '../../components/States.js';
import Text from '../../components/Text.js';
import TextField from '../../components/TextField.js';
import { usePrompts } from '../../context/PromptContext.js';
import { useShop, useTill } from '../../context/TillContext.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeave } from '../../hooks/useLeave.js';
import { useServer } from '../../hooks/useServer.js';
import { momentText } from '../../utils/dates.js';
import { dotted, plural } from '../../utils/words.js';

export default function RestoreScreen({ route }) {
  const { backup } = route.params;
  const till = useTill();
  const shop = useShop();
  const { tell } = usePrompts();
  const leave = useLeave();
  const preview = useServer(['restore', backup.id], (backend) => backend.restore(backup.id));
  const form = useForm({
    initial: { confirmName: '' },
    check: (values) => checkInput(restoreInput, values),
    async save({ confirmName }) {
      const restoreBackup = (backend) =>
        backend.restore(backup.id, confirmName, preview.data.laterSales.length);
      await till.account.call(restoreBackup).catch(async (error) => {
        if (error.code === 'more_sales') await preview.refetch();
        throw error;
      });
      tell('The backup is restored');
      leave();
      till.sync.request();
    },
  });
  if (!preview.data) return <QueryState query={preview} />;

  const { laterSales, laterDeliveries, laterCounts, laterVoids } = preview.data;
  const when = (time) => momentText(time, till.clock.now());
  const removed = `${plural(laterSales.length, 'sale')}, ${plural(laterDeliveries, 'delivery', 'deliveries')} and ${plural(laterCounts, 'count')}`;

  const header = (
    <>
      <Text size="title" weight="bold">
        {when(backup.createdAt)}
      </Text>
      <Notice tone="low" text={`Restoring removes ${removed} that this backup does not have.`} />
      <Notice
        tone="low"
        text={laterVoids > 0 && `${plural(laterVoids, 'sale')} voided since will count again.`}
      />
      <Text size="small" tone="quiet">
        Products, prices and stock go back to how they were. A backup is made first, so you can undo
        this. It can take a few minutes.
      </Text>
    </>
  );
  const footer = (
    <>
      <TextField
        label="Shop name"
        hint={`Type ${shop.name} to confirm`}
        autoCorrect={false}
        {...form.field('confirmName')}
      />
      <MainAction kind="danger" label="Restore this backup" action={form.submit} />
    </>
  );

  return (
    <Page list footer={footer}>
      <CardList
        header={header}
        items={section('Sales that will be removed', laterSales)}
        renderRow={(sale) => (
          <ListRow
            title={when(sale.at)}
            value={formatMinorUnits(sale.total, shop)}
            detail={dotted(sale.userName, PAYMENT_NAMES[sale.paymentMethod])}
            badge={sale.status === 'voided' && <Badge tone="quiet" label="Voided" />}
          />
        )}
      />
    </Page>
  );
}
