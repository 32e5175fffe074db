import { useState } from 'react';
import ActionButton from '../../components/ActionButton.js';
import ListRow from '../../components/ListRow.js';
import MainAction from '../../components/MainAction.js';
import Notice from '../../components/Notice.js';
import Sheet from '../../components/Sheet.js';
import Text from '../../components/Text.js';
import { useIsOffline, useTill } from '../../context/TillContext.js';
import { fetchPdf } from '../../device/pdfFiles.js';
import { useAction } from '../../hooks/useAction.js';
import { isOffline } from '../../services/BackendError.js';

const explain = (error) => (isOffline(error) ? error.message : 'Could not create PDF, try again');

export default function ExportButton({ request }) {
  const { account } = useTill();
  const offline = useIsOffline();
  const [pdf, setPdf] = useState();
  const handOver = useAction((action) => action());
  const exporting = useAction(async () => {
    const fetched = await fetchPdf(() => account.call((backend) => backend.exportPdf(request)));
    setPdf(fetched);
    if (fetched) handOver.run(fetched.view);
  });

  return (
    <>
      {offline ? (
        <>
          <ActionButton icon="file-pdf-box" label="Export PDF" disabled />
          <Text size="small" tone="quiet" centred>
            Needs connection
          </Text>
        </>
      ) : (
        <MainAction icon="file-pdf-box" label="Export PDF" action={exporting} explain={explain} />
      )}
      {pdf && (
        <Sheet title="Your PDF is ready" onClose={() => setPdf(undefined)}>
          <ListRow icon="eye-outline" title="View" onPress={() => handOver.run(pdf.view)} />
          <ListRow
            icon="share-variant-outline"
            title="Share"
            onPress={() => handOver.run(pdf.share)}
          />
          <ListRow icon="printer-outline" title="Print" onPress={() => handOver.run(pdf.print)} />
          <Notice
            text={handOver.error && 'This phone could not open the PDF that way. Try another.'}
          />
        </Sheet>
      )}
    </>
  );
}
