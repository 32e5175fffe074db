/** Opens a report's PDF: in a new tab in a browser, and from a downloaded file on a phone. */
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { reportFileName } from '@corktally/rules/reports';

const inBrowser = Platform.OS === 'web';
const folder = () => new Directory(Paths.cache, 'reports');

async function openInTab(createExport) {
  // Browsers allow a new tab only during the tap itself.
  const tab = window.open();
  try {
    tab.location = (await createExport()).fileUri;
  } catch (error) {
    tab?.close();
    throw error;
  }
}

async function download(createExport) {
  const made = await createExport();
  folder().create({ idempotent: true });
  const target = new File(folder(), reportFileName(made));
  const { uri } = await File.downloadFileAsync(made.fileUri, target, { idempotent: true });

  const print = () =>
    printAsync({ uri }).catch((error) => {
      // iOS reports a closed print dialog as a failure.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  return {
    // Android's browser saves a PDF without showing it; its print preview does show one.
    view: Platform.OS === 'android' ? print : () => openBrowserAsync(made.fileUri),
    share: () => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
    print,
  };
}

/** `createExport()` asks the server for the file. On a phone, resolves to its actions. */
export const fetchPdf = inBrowser ? openInTab : download;

export async function deleteSavedPdfs() {
  if (!inBrowser && folder().exists) folder().delete();
}
