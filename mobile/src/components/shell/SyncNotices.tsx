import { useTranslation } from 'react-i18next';
import { useSyncNotices } from '../../hooks/useSyncNotices.ts';
import { Button } from '../ui/Button.tsx';
import { Notice } from '../ui/Notice.tsx';

/** Says when work is waiting on the device, and when the server has refused some of it. */
export function SyncNotices() {
  const { t } = useTranslation();
  const { online, stalled, refusals, dismiss } = useSyncNotices();
  return (
    <>
      {(!online || stalled) && <Notice icon="cloud-offline-outline" text={t(online ? 'unsent' : 'offline')} />}
      {refusals.length > 0 && (
        <Notice tone="bad" text={t('refused', { count: refusals.length, reasons: [...new Set(refusals)].join(' ') })}>
          <Button kind="text" label={t('dismiss')} onPress={dismiss} />
        </Notice>
      )}
    </>
  );
}
