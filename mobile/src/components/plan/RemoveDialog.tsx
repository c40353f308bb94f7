import { useTranslation } from 'react-i18next';
import { Dialog } from '../ui/Dialog.tsx';
import { EditNotices } from './EditNotices.tsx';

interface Props {
  kind: 'subject' | 'chapter';
  title: string;
  removal: { run: () => void; busy: boolean; error: string | null };
  onCancel: () => void;
}

export function RemoveDialog({ kind, title, removal, onCancel }: Props) {
  const { t } = useTranslation(['plan', 'common']);
  return (
    <Dialog
      icon="trash-outline"
      tone="bad"
      title={t(`remove.${kind}.title`)}
      text={t(`remove.${kind}.text`, { title })}
      cancel={{ label: t('common:cancel'), onPress: onCancel }}
      confirm={{ label: t(`remove.${kind}.confirm`), kind: 'danger', busy: removal.busy, onPress: () => removal.run() }}
    >
      <EditNotices error={removal.error} />
    </Dialog>
  );
}
