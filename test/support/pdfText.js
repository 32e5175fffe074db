import { extractText } from 'unpdf';

/** Downloads a PDF with no session, and resolves to the text of each page. */
export async function pdfPages(url) {
  const response = await fetch(url);
  return (await extractText(new Uint8Array(await response.arrayBuffer()))).text;
}
