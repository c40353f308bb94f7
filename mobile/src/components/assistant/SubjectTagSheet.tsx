import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DraftForm } from '../../hooks/assistant/useDraft.ts';
import { CheckRow } from '../ui/CheckRow.tsx';
import { Sheet } from '../ui/Sheet.tsx';

export function SubjectTagSheet({ form, onClose }: { form: DraftForm; onClose: () => void }) {
  const { t } = useTranslation('assistant');
  return (
    <Sheet title={t('subject.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('subject.title')}>
        {[{ id: null, title: t('subject.none') }, ...form.subjects].map(({ id, title }) => (
          <CheckRow
            key={id ?? 'none'}
            role="radio"
            title={title}
            checked={id === (form.subject?.id ?? null)}
            onPress={() => {
              form.tag(id);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
