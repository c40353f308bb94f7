import { useTranslation } from 'react-i18next';
import type { TestSetUp } from '../../hooks/practice/useTestSetUp.ts';
import { layout } from '../../styles/layout.ts';
import { Button } from '../ui/Button.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';
import { Loading } from '../ui/Loading.tsx';
import { ProgressBar } from '../ui/ProgressBar.tsx';
import { Txt } from '../ui/Txt.tsx';

/** The wait for a test, or why none came. */
export function Creating({ setUp }: { setUp: TestSetUp }) {
  const { t } = useTranslation(['practice', 'common']);
  const { creation } = setUp;

  if (creation?.status === 'failed') {
    const { modelFailed, error } = creation;
    return (
      <EmptyState
        icon="alert-outline"
        tone="bad"
        title={t(modelFailed ? 'creating.failed' : 'creating.notStarted')}
        text={modelFailed ? t('creating.failedText') : error}
      >
        <Button label={t('common:tryAgain')} onPress={() => setUp.start()} />
        {modelFailed && setUp.canUseBuiltIn && (
          <Button kind="outline" label={t('creating.useBuiltIn')} onPress={setUp.startBuiltIn} />
        )}
        <Button kind="outline" label={t('creating.changeSetUp')} onPress={setUp.backToSetUp} />
      </EmptyState>
    );
  }
  if (creation?.status !== 'working' || creation.order.source === 'builtIn') return <Loading />;

  const count = { ready: creation.ready, total: creation.order.questionCount };
  return (
    <EmptyState icon="sparkles-outline" title={t('creating.title')} text={t('creating.text')}>
      <ProgressBar label={t('creating.title')} value={count.ready} max={count.total} />
      <Txt kind="counter" role="status" style={layout.centeredText}>
        {t('creating.ready', count)}
      </Txt>
      <Button kind="outline" label={t('common:cancel')} onPress={setUp.cancel} />
    </EmptyState>
  );
}
