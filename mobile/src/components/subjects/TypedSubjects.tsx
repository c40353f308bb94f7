import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTypedSubjects } from '../../hooks/useSubjectChoice.ts';
import { layout } from '../../styles/layout.ts';
import { Button } from '../ui/Button.tsx';
import { Dialog } from '../ui/Dialog.tsx';
import { Heading } from '../ui/Heading.tsx';
import { TypedSubjectCard } from './TypedSubjectCard.tsx';

export function TypedSubjects() {
  const { t } = useTranslation(['onboarding', 'common']);
  const { fields, add, askToRemove, confirming, answer } = useTypedSubjects();
  return (
    <View style={layout.stack}>
      <Heading>{t('subjects.own')}</Heading>
      {fields.map(({ id }, index) => (
        <TypedSubjectCard key={id} index={index} onRemove={() => askToRemove(index)} />
      ))}
      <Button kind="outline" icon="add" label={t('subjects.addSubject')} onPress={add} />
      {confirming && (
        <Dialog
          icon="trash-outline"
          tone="bad"
          title={t('subjects.removeTitle')}
          text={t('subjects.removeText')}
          cancel={{ label: t('common:cancel'), onPress: () => answer(false) }}
          confirm={{ label: t('subjects.remove'), kind: 'danger', onPress: () => answer(true) }}
        />
      )}
    </View>
  );
}
