import { useTranslation } from 'react-i18next';
import { Dialog } from '../ui/Dialog.tsx';

export function RemoveTypedDialog({ title, onAnswer }: { title: string; onAnswer: (confirmed: boolean) => void }) {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <Dialog
      icon="trash-outline"
      tone="bad"
      title={title}
      text={t('subjects.removeText')}
      cancel={{ label: t('common:cancel'), onPress: () => onAnswer(false) }}
      confirm={{ label: t('subjects.remove'), kind: 'danger', onPress: () => onAnswer(true) }}
    />
  );
}
