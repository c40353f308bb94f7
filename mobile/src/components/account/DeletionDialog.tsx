import { useTranslation } from 'react-i18next';
import { DELETE_WORD, useDeletion } from '../../hooks/account/useLeaving.ts';
import { Dialog } from '../ui/Dialog.tsx';
import { Field } from '../ui/Field.tsx';

export function DeletionDialog({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const { typed, setTyped, confirmed, remove } = useDeletion();
  return (
    <Dialog
      icon="trash-outline"
      tone="bad"
      title={t('deletion.title')}
      text={t('deletion.text')}
      cancel={{ label: t('common:cancel'), onPress: onCancel }}
      confirm={{
        label: t('deletion.confirm'),
        kind: 'danger',
        disabled: !confirmed,
        busy: remove.busy,
        onPress: remove.run,
      }}
    >
      <Field
        label={t('deletion.label', { word: DELETE_WORD })}
        value={typed}
        onChangeText={setTyped}
        error={remove.error ?? undefined}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Dialog>
  );
}
