import { useState } from 'react';
import { ALL_SHOPS } from '@corktally/rules/reports';
import Notice from '../../components/Notice.js';
import Page from '../../components/Page.js';
import { EmptyState, QueryState } from '../../components/States.js';
import { useTillValue } from '../../context/TillContext.js';
import { useServer } from '../../hooks/useServer.js';
import { timeText } from '../../utils/dates.js';
import { plural } from '../../utils/words.js';
import ExportButton from './ExportButton.js';
import PeriodPicker from './PeriodPicker.js';
import ReportFigures from './ReportFigures.js';

const todayOf = ({ account }) =>
  (account.shop() ?? account.shopsAllowing('viewAllShops')[0])?.today;

export default function ReportsScreen() {
  const [shop, today, pending] = useTillValue((till) => [
    till.account.openShopId(),
    todayOf(till),
    till.sales.pendingCount(),
  ]);
  const [kind, setKind] = useState('daily');
  // Null follows the shop's today, so that a screen left open turns over at midnight.
  const [chosenDate, setDate] = useState(null);
  const date = chosenDate ?? today;

  const request = { kind, period: kind === 'daily' ? date : date.slice(0, 7), shop };
  const report = useServer(['report', request], (backend) => backend.fetchFigures(request));
  const hasSales = report.data?.totals.some((total) => total.transactionCount > 0);

  return (
    <Page footer={<ExportButton request={request} />}>
      <PeriodPicker
        kind={kind}
        date={date}
        today={today}
        onKind={setKind}
        onDate={(chosen) => setDate(chosen < today ? chosen : null)}
      />
      {!report.data && <QueryState query={report} />}
      {report.data && (
        <>
          <Notice
            tone="low"
            text={
              report.error &&
              `Could not update. These figures are from ${timeText(report.dataUpdatedAt)}.`
            }
            action={{ label: 'Try again', onPress: report.refetch }}
          />
          <Notice
            tone="pending"
            text={
              pending > 0 && `Not counted yet: ${plural(pending, 'sale')} pending on this phone.`
            }
          />
          {hasSales ? (
            <ReportFigures report={report.data} sideBySide={shop === ALL_SHOPS} />
          ) : (
            <EmptyState
              icon="chart-box-outline"
              title="No sales recorded"
              message={`Use the arrows to see another ${kind === 'daily' ? 'day' : 'month'}.`}
            />
          )}
        </>
      )}
    </Page>
  );
}
