import Badge from '../../components/Badge.js';
import CardList, { section } from '../../components/CardList.js';
import Figures from '../../components/Figures.js';
import ListRow from '../../components/ListRow.js';
import MainAction from '../../components/MainAction.js';
import Page from '../../components/Page.js';
import { EmptyState, QueryState } from '../../components/States.js';
import { usePrompts } from '../../context/PromptContext.js';
import { useShop, useTill } from '../../context/TillContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useServer } from '../../hooks/useServer.js';
import { momentText } from '../../utils/dates.js';
import { dotted } from '../../utils/words.js';

const REASONS = { nightly: 'Nightly', manual: 'Made by hand', beforeRestore: 'Before a restore' };

const sizeText = (bytes) =>
  bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} KB` : `${(bytes / 1e6).toFixed(1)} MB`;

export default function BackupsScreen({ navigation }) {
  const { account, clock } = useTill();
  const { tell } = usePrompts();
  const shop = useShop();
  const list = useServer(['backups', shop.id], (backend) => backend.fetchBackups(shop.id));
  const backUp = useAction(async () => {
    const { status } = await account.call((backend) => backend.backUp(shop.id));
    await list.refetch();
    if (status !== 'ok')
      throw new Error('The backup failed. Tell whoever runs your Corktally server');
    tell('Backup made');
  });
  if (!list.data) return <QueryState query={list} />;

  const { backups } = list.data;
  const timeOf = (backup) => momentText(backup.createdAt, clock.now());
  const last = backups.find((backup) => backup.status === 'ok');

  const renderRow = (backup) =>
    backup.status === 'ok' ? (
      <ListRow
        title={timeOf(backup)}
        detail={dotted(REASONS[backup.reason], sizeText(backup.sizeBytes))}
        endIcon="chevron-right"
        onPress={() => navigation.navigate('Restore', { backup })}
      />
    ) : (
      <ListRow
        title={timeOf(backup)}
        detail={REASONS[backup.reason]}
        badge={<Badge tone="error" label="Failed" />}
      />
    );

  return (
    <Page list footer={<MainAction label="Back up now" action={backUp} />}>
      <CardList
        header={<Figures figures={[['Last backup', last ? timeOf(last) : 'None yet']]} />}
        items={section('Kept for 30 days. Tap one to restore it.', backups)}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="backup-restore"
            title="No backups yet"
            message="One is made every night, or you can make one now."
          />
        }
        onRefresh={list.refetch}
      />
    </Page>
  );
}
