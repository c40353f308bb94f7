import type { AnswerKey } from '@cma/core/api/practice.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/practice/Question.styles.ts';
import { NotesButton } from '../notes/NotesButton.tsx';
import { Badge } from '../ui/Badge.tsx';
import { Heading } from '../ui/Heading.tsx';
import { Txt } from '../ui/Txt.tsx';
import { letterOf } from './letters.ts';

/** The student's own mistake first, then the working. */
export function Explanation({ answerKey, chosenIndex }: { answerKey: AnswerKey; chosenIndex: number | null }) {
  const { t } = useTranslation('review');
  const { correctIndex, explanation, optionNotes, arithmeticChecked, citation, notes } = answerKey;
  const wrongIndex = chosenIndex === correctIndex ? null : chosenIndex;
  return (
    <View style={styles.explanation}>
      {wrongIndex !== null && optionNotes[wrongIndex] ? (
        <View style={styles.mistake}>
          <Heading tone="bad">{t('whyWrong', { letter: letterOf(wrongIndex) })}</Heading>
          <Txt selectable>{optionNotes[wrongIndex]}</Txt>
        </View>
      ) : null}
      <View style={layout.tight}>
        <Heading tone="info">{t('explanation')}</Heading>
        {explanation.split('\n').map((step, index) => (
          <Txt key={index} selectable>
            {step}
          </Txt>
        ))}
      </View>
      {citation && (
        <Txt kind="caption" tone="secondary" selectable>
          {t('citation', { citation })}
        </Txt>
      )}
      {arithmeticChecked && (
        <View style={styles.checked}>
          <Badge tone="info" icon="calculator-outline" label={t('checked')} />
        </View>
      )}
      {notes && <NotesButton {...notes} label={t('readNotes')} />}
    </View>
  );
}
