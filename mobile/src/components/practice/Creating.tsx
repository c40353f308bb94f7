import { useTranslation } from 'react-i18next';
import type { Creation } from '../../hooks/practice/useCreation.ts';
import { layout } from '../../styles/layout.ts';
import { Button } from '../ui/Button.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';
import { Loading } from '../ui/Loading.tsx';
import { ProgressBar } from '../ui/ProgressBar.tsx';
import { Txt } from '../ui/Txt.tsx';

interface Props {
  creation: Creation;
  /** Given where built-in questions can stand in for the model's. */
  onUseBuiltIn?: () => void;
}

/** The wait for a test, or why none came. */
export function Creating({ creation, onUseBuiltIn }: Props) {
  const { t } = useTranslation(['practice', 'common']);
  const { state, title, isOwn } = creation;

  if (state?.status === 'limited') {
    const { unfinished, order } = state;
    return (
      <EmptyState
        icon="hourglass-outline"
        title={t('creating.unfinished')}
        text={t('creating.unfinishedText', { title: unfinished.chapterTitle })}
      >
        <Button label={t('creating.resume')} onPress={() => creation.resume(unfinished.id)} />
        <Button kind="outline" label={t('creating.withPro')} onPress={() => creation.offerPro(order)} />
      </EmptyState>
    );
  }
  if (state?.status === 'failed') {
    const { modelFailed, error, order } = state;
    return (
      <EmptyState
        icon="alert-outline"
        tone="bad"
        title={t(modelFailed ? 'creating.failed' : 'creating.notStarted')}
        text={modelFailed ? t('creating.failedText') : error}
      >
        <Button label={t('common:tryAgain')} onPress={() => creation.start(order)} />
        {modelFailed && onUseBuiltIn && (
          <Button kind="outline" label={t('creating.useBuiltIn')} onPress={onUseBuiltIn} />
        )}
        {order.kind !== 'mock' && (
          <Button kind="outline" label={t('creating.changeSetUp')} onPress={creation.dismiss} />
        )}
      </EmptyState>
    );
  }
  if (state?.status !== 'working' || state.order.kind === 'mock' || state.order.source === 'builtIn')
    return <Loading />;

  const count = { ready: state.ready, total: state.order.questionCount };
  return (
    <EmptyState
      icon="sparkles-outline"
      title={t('creating.title', { title })}
      text={t(isOwn ? 'creating.text' : 'creating.oneAtATime')}
    >
      <ProgressBar label={t('creating.title', { title })} value={count.ready} max={count.total} />
      <Txt kind="counter" role="status" style={layout.centeredText}>
        {t('creating.ready', count)}
      </Txt>
      <Button kind="outline" label={t('common:cancel')} onPress={creation.cancel} />
    </EmptyState>
  );
}
