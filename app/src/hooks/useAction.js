import { useRef, useState } from 'react';

/** Runs one thing at a time for a button, and keeps its failure to be shown. */
export function useAction(action) {
  const running = useRef(false);
  const [{ busy, error }, setState] = useState({ busy: false });

  async function run(...values) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await action(...values);
      setState({ busy: false });
    } catch (failure) {
      setState({ busy: false, error: failure });
    } finally {
      running.current = false;
    }
  }

  return { run, busy, error, forget: () => error && setState({ busy: false }) };
}
