import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline.ts';
import { Notice } from '../ui/Notice.tsx';

/** Says why an edit cannot be made, or why the last one failed. */
export function EditNotices({ error }: { error: string | null }) {
  const { t } = useTranslation('plan');
  if (!useOnline()) return <Notice icon="cloud-offline-outline" text={t('offline')} />;
  return error ? <Notice tone="bad" text={error} /> : null;
}
