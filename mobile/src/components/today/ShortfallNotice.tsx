import { useShortfall } from '../../hooks/today/useShortfall.ts';
import { Shortfall } from '../plan/Shortfall.tsx';
import { Notice } from '../ui/Notice.tsx';

/** Draws nothing while the student's plan fits. */
export function ShortfallNotice() {
  const shortfall = useShortfall();
  if (!shortfall) return null;
  const { apply, ...figures } = shortfall;
  return (
    <>
      <Shortfall {...figures} busy={apply.busy} onApply={apply.run} />
      {apply.error && <Notice tone="bad" text={apply.error} />}
    </>
  );
}
