import { useTranslation } from 'react-i18next';
import { AnsweringView } from '../../components/practice/AnsweringView.tsx';
import { ResultView } from '../../components/practice/ResultView.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { Header } from '../../components/ui/Header.tsx';
import { Loading } from '../../components/ui/Loading.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useAttempt } from '../../hooks/practice/useAttempt.ts';
import type { ScreenProps } from '../../navigation/routes.ts';

/** A test from its first question to its result. */
export function AttemptScreen({ route, navigation }: ScreenProps<'Attempt'>) {
  const { t } = useTranslation(['review', 'common']);
  const { sheet, result, stalled, resend, error, retry } = useAttempt(route.params.attemptId);
  const question = sheet?.attempt.questions[sheet.index];

  if (result) return <ResultView result={result} onLeave={navigation.goBack} />;
  if (sheet && question && !sheet.handedIn)
    return <AnsweringView sheet={sheet} question={question} onLeave={navigation.goBack} />;
  return (
    <Screen header={<Header title={sheet?.attempt.chapterTitle ?? t('title')} onBack={navigation.goBack} />}>
      {sheet && stalled ? (
        <EmptyState icon="cloud-offline-outline" title={t('waiting')} text={t('waitingText')}>
          <Button kind="outline" label={t('common:tryAgain')} onPress={resend} />
        </EmptyState>
      ) : (
        <Loading error={error} onRetry={retry} />
      )}
    </Screen>
  );
}
