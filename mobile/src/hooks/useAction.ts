import { useRef, useState } from 'react';
import { errorText } from '../locales/i18n.ts';

/** A request that the student sets off and waits for. A second tap while it runs does nothing. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const running = useRef(false);
  const [status, setStatus] = useState<{ busy: boolean; error: string | null }>({ busy: false, error: null });

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setStatus({ busy: true, error: null });
    const error = await work(...args).then(() => null, errorText);
    running.current = false;
    setStatus({ busy: false, error });
  }

  return { ...status, run };
}
