import { useTranslation } from 'react-i18next';
import { RetryView } from '../../components/practice/RetryView.tsx';
import { Header } from '../../components/ui/Header.tsx';
import { Loading } from '../../components/ui/Loading.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useAttempt } from '../../hooks/practice/useAttempt.ts';
import type { ScreenProps } from '../../navigation/routes.ts';

export function RetryMistakesScreen({ route, navigation }: ScreenProps<'RetryMistakes'>) {
  const { t } = useTranslation('review');
  const { attemptId } = route.params;
  const { result, error, retry } = useAttempt(attemptId);
  const leave = () => navigation.popTo('Attempt', { attemptId });
  if (result) return <RetryView result={result} onLeave={leave} />;
  return (
    <Screen header={<Header title={t('retry.action')} onBack={leave} />}>
      <Loading error={error} onRetry={retry} />
    </Screen>
  );
}
