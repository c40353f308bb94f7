import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTypedChapters } from '../../hooks/useSubjectChoice.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/subjects/Subjects.styles.ts';
import { Button } from '../ui/Button.tsx';
import { Card } from '../ui/Card.tsx';
import { FormField } from '../ui/FormField.tsx';
import { Txt } from '../ui/Txt.tsx';
import { RemoveTypedDialog } from './RemoveTypedDialog.tsx';

export function TypedSubjectCard({ index, onRemove }: { index: number; onRemove: () => void }) {
  const { t } = useTranslation('onboarding');
  const { control, fields, takeList, add, removal } = useTypedChapters(index);
  const subject = { number: index + 1 };
  return (
    <Card style={styles.typed}>
      <FormField
        control={control}
        name={`subjects.${index}.title`}
        label={t('subjects.subjectTitle', subject)}
        placeholder={t('subjects.subjectPlaceholder')}
      />
      {fields.map(({ id }, at) => (
        <View key={id}>
          <View style={styles.chapter}>
            <View style={layout.fill}>
              <FormField
                control={control}
                name={`subjects.${index}.chapters.${at}.title`}
                label={t('subjects.chapterTitle', { number: at + 1 })}
                placeholder={t('subjects.chapterPlaceholder')}
                multiline
                numberOfLines={1}
                onChangeText={(text) => /[\n\r\t]/.test(text) && takeList(at, text)}
              />
            </View>
            <View style={styles.hours}>
              <FormField
                control={control}
                name={`subjects.${index}.chapters.${at}.estHours`}
                label={t('subjects.chapterHours')}
                inputMode="decimal"
              />
            </View>
          </View>
          {fields.length > 1 && (
            <Button
              kind="text"
              icon="close"
              label={t('subjects.removeChapter', { number: at + 1 })}
              onPress={() => removal.ask(at)}
            />
          )}
        </View>
      ))}
      <Txt kind="caption" tone="secondary">
        {t('subjects.pasteHint')}
      </Txt>
      <View style={layout.spread}>
        <Button kind="text" icon="add" label={t('subjects.addChapter')} onPress={add} />
        <Button kind="text" icon="trash-outline" label={t('subjects.removeSubject', subject)} onPress={onRemove} />
      </View>
      {removal.confirming && <RemoveTypedDialog title={t('subjects.removeChapterTitle')} onAnswer={removal.answer} />}
    </Card>
  );
}
