import type { ReviewedQuestion } from '@cma/core/api/practice.ts';
import { isRight } from '@cma/core/practice/scoring.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAskAssistant } from '../../hooks/assistant/useAskAssistant.ts';
import { styles } from '../../styles/practice/Question.styles.ts';
import { assistantPrefill } from '../../utils/assistantPrefill.ts';
import { Badge } from '../ui/Badge.tsx';
import { Button } from '../ui/Button.tsx';
import { Txt } from '../ui/Txt.tsx';
import { Explanation } from './Explanation.tsx';
import { Options } from './Options.tsx';
import { QuestionCard } from './QuestionCard.tsx';

const VERDICTS = {
  right: { tone: 'good', icon: 'checkmark' },
  wrong: { tone: 'bad', icon: 'close' },
  blank: { tone: 'warning', icon: 'remove' },
} as const;

interface Props {
  question: ReviewedQuestion;
  number: number;
  onReport: () => void;
}

export function ReviewedQuestionItem({ question, number, onReport }: Props) {
  const { t } = useTranslation(['review', 'practice']);
  const ask = useAskAssistant();
  const { stem, options, chosenIndex, correctIndex, reported } = question;
  const verdict = chosenIndex === null ? 'blank' : isRight(question) ? 'right' : 'wrong';
  return (
    <View style={styles.reviewed} testID="reviewed">
      <QuestionCard
        label={t('practice:test.question', { number })}
        stem={stem}
        aside={<Badge {...VERDICTS[verdict]} label={t(`verdict.${verdict}`)} />}
      />
      <Options options={options} chosenIndex={chosenIndex} correctIndex={correctIndex} />
      <Explanation answerKey={question} chosenIndex={chosenIndex} />
      <Button
        kind="outline"
        icon="chatbubble-outline"
        label={t('ask')}
        onPress={() => ask({ ...assistantPrefill(question), mode: 'solve' })}
      />
      {reported ? (
        <Txt kind="detail" tone="secondary">
          {t('report.done')}
        </Txt>
      ) : (
        <Button kind="text" icon="alert-circle-outline" label={t('report.action')} onPress={onReport} />
      )}
    </View>
  );
}
