import type { AttemptResult } from '@cma/core/api/practice.ts';
import { useTranslation } from 'react-i18next';
import { useRetryMistakes } from '../../hooks/practice/useRetryMistakes.ts';
import { Button } from '../ui/Button.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';
import { Header } from '../ui/Header.tsx';
import { Screen } from '../ui/Screen.tsx';
import { Txt } from '../ui/Txt.tsx';
import { QuestionPage } from './QuestionPage.tsx';

export function RetryView({ result, onLeave }: { result: AttemptResult; onLeave: () => void }) {
  const { t } = useTranslation(['review', 'practice']);
  const { question, index, total, right, choose, forward, again } = useRetryMistakes(result.questions);
  const header = <Header title={t('retry.action')} onBack={onLeave} />;

  if (!question) {
    const missed = total - right;
    return (
      <Screen header={header}>
        <EmptyState
          icon={missed ? 'refresh' : 'checkmark-done'}
          tone={missed ? 'secondary' : 'good'}
          title={t('retry.summary', { right, total })}
          text={t(missed ? 'retry.someLeft' : 'retry.allRight')}
        >
          {missed > 0 && <Button label={t('retry.again', { count: missed })} onPress={again} />}
          <Button kind="outline" label={t('retry.back')} onPress={onLeave} />
        </EmptyState>
      </Screen>
    );
  }

  const label = index === total - 1 ? t('retry.done') : t(question.key ? 'practice:test.next' : 'practice:test.skip');
  return (
    <QuestionPage
      header={header}
      status={
        <Txt kind="detail" tone="secondary">
          {t('retry.note')}
        </Txt>
      }
      footer={<Button kind={question.key ? 'solid' : 'outline'} label={label} onPress={forward} />}
      question={question}
      index={index}
      total={total}
      onChoose={question.key ? undefined : choose}
    />
  );
}
