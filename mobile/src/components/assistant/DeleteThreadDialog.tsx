import { useTranslation } from 'react-i18next';
import type { ListedThread } from '../../hooks/assistant/useThreads.ts';
import { useAction } from '../../hooks/useAction.ts';
import { Dialog } from '../ui/Dialog.tsx';
import { Notice } from '../ui/Notice.tsx';

interface Props {
  thread: ListedThread;
  remove: (id: string) => Promise<void>;
  onClose: () => void;
}

export function DeleteThreadDialog({ thread: { id, title }, remove, onClose }: Props) {
  const { t } = useTranslation(['assistant', 'common']);
  const { run, busy, error } = useAction(() => remove(id).then(onClose));
  return (
    <Dialog
      icon="trash-outline"
      tone="bad"
      title={t('remove.title')}
      text={t('remove.text', { title })}
      confirm={{ kind: 'danger', label: t('common:delete'), busy, onPress: run }}
      cancel={{ label: t('common:cancel'), onPress: onClose }}
    >
      {error && <Notice tone="bad" text={error} />}
    </Dialog>
  );
}
