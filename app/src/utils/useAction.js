import { useRef, useState } from 'react';
import { showError } from './toasts';

/** `[run, isBusy]` for a button's async work. A second tap is ignored while it runs, and a failure is shown. */
export function useAction(work) {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...inputs) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await work(...inputs);
    } catch (error) {
      showError(error);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }
  return [run, isBusy];
}
