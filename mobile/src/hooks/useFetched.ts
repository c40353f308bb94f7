import { useEffect, useState } from 'react';
import { errorText } from '../locales/i18n.ts';
import { useOnline } from './useOnline.ts';

interface Outcome<Data> {
  source: () => Promise<Data>;
  data?: Data;
  error?: string;
}

/** Fetches when `source` changes, on a retry, and when the connection changes. Keep `source` stable with `useCallback`. */
export function useFetched<Data>(source: () => Promise<Data>) {
  const online = useOnline();
  const [tries, setTries] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Data>>();
  const current = outcome?.source === source ? outcome : undefined;
  const fetched = current !== undefined && current.error === undefined;

  useEffect(() => {
    if (fetched) return;
    let wanted = true;
    source().then(
      (data) => wanted && setOutcome({ source, data }),
      (error: unknown) => wanted && setOutcome({ source, error: errorText(error) }),
    );
    return () => {
      wanted = false;
    };
  }, [source, fetched, tries, online]);

  function retry() {
    setOutcome(undefined);
    setTries(tries + 1);
  }

  return { data: current?.data, error: current?.error, retry };
}
