import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTypedSubjects } from '../../hooks/useSubjectChoice.ts';
import { layout } from '../../styles/layout.ts';
import { Button } from '../ui/Button.tsx';
import { Heading } from '../ui/Heading.tsx';
import { RemoveTypedDialog } from './RemoveTypedDialog.tsx';
import { TypedSubjectCard } from './TypedSubjectCard.tsx';

export function TypedSubjects() {
  const { t } = useTranslation('onboarding');
  const { fields, add, removal } = useTypedSubjects();
  return (
    <View style={layout.stack}>
      <Heading>{t('subjects.own')}</Heading>
      {fields.map(({ id }, index) => (
        <TypedSubjectCard key={id} index={index} onRemove={() => removal.ask(index)} />
      ))}
      <Button kind="outline" icon="add" label={t('subjects.addSubject')} onPress={add} />
      {removal.confirming && <RemoveTypedDialog title={t('subjects.removeTitle')} onAnswer={removal.answer} />}
    </View>
  );
}
