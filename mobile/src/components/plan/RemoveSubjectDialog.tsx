import { useTranslation } from 'react-i18next';
import { Dialog } from '../ui/Dialog.tsx';
import { EditNotices } from './EditNotices.tsx';

interface Props {
  title: string;
  removal: { run: () => void; busy: boolean; error: string | null };
  onCancel: () => void;
}

export function RemoveSubjectDialog({ title, removal, onCancel }: Props) {
  const { t } = useTranslation(['plan', 'common']);
  return (
    <Dialog
      icon="trash-outline"
      tone="bad"
      title={t('remove.subject.title')}
      text={t('remove.subject.text', { title })}
      cancel={{ label: t('common:cancel'), onPress: onCancel }}
      confirm={{ label: t('remove.subject.confirm'), kind: 'danger', busy: removal.busy, onPress: () => removal.run() }}
    >
      <EditNotices error={removal.error} />
    </Dialog>
  );
}
