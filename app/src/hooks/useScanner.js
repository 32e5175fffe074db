import { useRef, useState } from 'react';
import { useTill } from '../context/TillContext.js';
import { withBarcode } from '../services/catalogue/search.js';

// Some scanners end a barcode with two Enters.
const SECOND_ENTER_MS = 1000;

/**
 * Handles Enter in a search field, which is how keyboard-style scanners end a barcode.
 * `onFound(product)` may return a problem to show. `showAll()` clears the screen's filters.
 */
export function useScanner({ setQuery, onFound, showAll }) {
  const { catalogue } = useTill();
  const [notice, setNotice] = useState();
  const scannedAt = useRef(-Infinity);

  /** Returns whether the text was a barcode. */
  function onEnter(text) {
    if (!text) return performance.now() - scannedAt.current < SECOND_ENTER_MS;
    const found = withBarcode(catalogue.active(), text);
    if (found.length === 0 && !/^\s*\d{6,}\s*$/.test(text)) return false;

    scannedAt.current = performance.now();
    showAll();
    if (found.length > 1) {
      setNotice({
        tone: 'pending',
        text: `${found.length} products have this barcode. Choose one.`,
        barcode: text,
      });
      return true;
    }
    setQuery('');
    const problem =
      found.length === 1 ? onFound(found[0]) : `No product has the barcode ${text.trim()}`;
    setNotice(problem && { tone: 'error', text: problem });
    return true;
  }

  function onChangeText(text) {
    // A shared barcode is still in the field, and the next scan must not be added to its end.
    const scansAgain = notice?.barcode && text.startsWith(notice.barcode) && /\d$/.test(text);
    setQuery(scansAgain ? text.slice(notice.barcode.length) : text);
    setNotice(undefined);
  }

  return { notice, onEnter, onChangeText };
}
