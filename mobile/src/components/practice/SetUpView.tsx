import type { Chapter } from '@cma/core/api/records.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTestSetUp } from '../../hooks/practice/useTestSetUp.ts';
import { layout } from '../../styles/layout.ts';
import { FromABook } from '../today/FromABook.tsx';
import { Button } from '../ui/Button.tsx';
import { Header } from '../ui/Header.tsx';
import { Loading } from '../ui/Loading.tsx';
import { Notice } from '../ui/Notice.tsx';
import { Screen } from '../ui/Screen.tsx';
import { Txt } from '../ui/Txt.tsx';
import { Creating } from './Creating.tsx';
import { NeedsModel } from './NeedsModel.tsx';
import { SetUpChoices } from './SetUpChoices.tsx';

interface Props {
  chapter: Chapter;
  /** The practice task that led here, if one did. */
  taskId?: string;
  onLeave: () => void;
}

export function SetUpView({ chapter, taskId, onLeave }: Props) {
  const { t } = useTranslation('practice');
  const setUp = useTestSetUp(chapter);
  const { offered, online, needsModel, creation, choices, topic } = setUp;
  const choosing = offered.data !== null && !needsModel && !creation;
  const topicMissing = choices.source === 'builtIn' && !topic;

  const footer = choosing && (
    <>
      {!online && <Notice icon="cloud-offline-outline" text={t('setUp.offline')} />}
      <Button
        label={t(topicMissing ? 'setUp.topicFirst' : 'setUp.start')}
        disabled={!online}
        busy={setUp.chooseTopic.busy}
        onPress={() => setUp.start()}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('setUp.title')} onBack={onLeave} />} footer={footer}>
      <View style={layout.tight}>
        <Txt kind="capital" tone="secondary">
          {setUp.subject?.title}
        </Txt>
        <Txt kind="title" role="heading" aria-level={2}>
          {chapter.title}
        </Txt>
        <Txt tone="secondary">
          {chapter.practice.total ? t('home.accuracy', chapter.practice) : t('home.unpractised')}
        </Txt>
      </View>
      {taskId && <FromABook taskId={taskId} setUp={setUp} onTicked={onLeave} />}
      {choosing && <SetUpChoices chapter={chapter} setUp={setUp} />}
      {creation && <Creating setUp={setUp} />}
      {!creation && !offered.data && <Loading error={offered.error} onRetry={offered.retry} />}
      {!creation && offered.data && needsModel && <NeedsModel readyChapters={setUp.readyChapters} />}
    </Screen>
  );
}
