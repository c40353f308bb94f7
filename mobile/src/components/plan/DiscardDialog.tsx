import { useTranslation } from 'react-i18next';
import { Dialog } from '../ui/Dialog.tsx';

export function DiscardDialog({ onAnswer }: { onAnswer: (discard: boolean) => void }) {
  const { t } = useTranslation('plan');
  return (
    <Dialog
      icon="create-outline"
      title={t('discard.title')}
      text={t('discard.text')}
      cancel={{ label: t('discard.keep'), onPress: () => onAnswer(false) }}
      confirm={{ label: t('discard.confirm'), kind: 'danger', onPress: () => onAnswer(true) }}
    />
  );
}
