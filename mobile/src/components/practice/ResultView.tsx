import type { AttemptResult } from '@cma/core/api/practice.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useResult } from '../../hooks/practice/useResult.ts';
import { layout } from '../../styles/layout.ts';
import { Button } from '../ui/Button.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';
import { Header } from '../ui/Header.tsx';
import { Pills } from '../ui/Pills.tsx';
import { Screen } from '../ui/Screen.tsx';
import { MockMarks } from './MockMarks.tsx';
import { ReportSheet } from './ReportSheet.tsx';
import { ReviewedQuestionItem } from './ReviewedQuestionItem.tsx';
import { ScoreSummary } from './ScoreSummary.tsx';

export function ResultView({ result, onLeave }: { result: AttemptResult; onLeave: () => void }) {
  const { t } = useTranslation('review');
  const { canRetry, filter, setFilter, shown, mistakeCount, reportingId, setReportingId, retryMistakes } =
    useResult(result);
  return (
    <Screen header={<Header title={result.chapterTitle} onBack={onLeave} />}>
      <View style={layout.stack}>
        <ScoreSummary result={result} />
        {result.kind === 'mock' && <MockMarks result={result} />}
        {canRetry && <Button icon="refresh" label={t('retry.action')} onPress={retryMistakes} />}
        <Pills
          label={t('filter.label')}
          choices={[
            { value: 'all', label: t('filter.all', { count: result.questionCount }) },
            { value: 'mistakes', label: t('filter.mistakes', { count: mistakeCount }) },
          ]}
          value={filter}
          onChange={setFilter}
        />
        {shown.map(({ question, number }) => (
          <ReviewedQuestionItem
            key={question.id}
            question={question}
            number={number}
            onReport={() => setReportingId(question.id)}
          />
        ))}
        {shown.length === 0 && (
          <EmptyState icon="checkmark-done" tone="good" title={t('noMistakes')} text={t('noMistakesText')} />
        )}
      </View>
      {reportingId && (
        <ReportSheet attemptId={result.id} questionId={reportingId} onClose={() => setReportingId(null)} />
      )}
    </Screen>
  );
}
