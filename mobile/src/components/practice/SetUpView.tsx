import type { Chapter } from '@cma/core/api/records.ts';
import { useTranslation } from 'react-i18next';
import { useChapterFacts } from '../../hooks/practice/useChapterFacts.ts';
import { useTestSetUp } from '../../hooks/practice/useTestSetUp.ts';
import { NotesButton } from '../notes/NotesButton.tsx';
import { FromABook } from '../today/FromABook.tsx';
import { Header } from '../ui/Header.tsx';
import { Loading } from '../ui/Loading.tsx';
import { PageTitle } from '../ui/PageTitle.tsx';
import { Screen } from '../ui/Screen.tsx';
import { Txt } from '../ui/Txt.tsx';
import { Creating } from './Creating.tsx';
import { NeedsModel } from './NeedsModel.tsx';
import { SetUpChoices } from './SetUpChoices.tsx';
import { StartBar } from './StartBar.tsx';

interface Props {
  chapter: Chapter;
  /** The practice task that led here, if one did. */
  taskId?: string;
  onLeave: () => void;
}

export function SetUpView({ chapter, taskId, onLeave }: Props) {
  const { t } = useTranslation('practice');
  const setUp = useTestSetUp(chapter);
  const factsOf = useChapterFacts();
  const { offered, needsModel, creation, choices, topic } = setUp;
  const choosing = offered.data !== null && !needsModel && !creation.state;
  const topicMissing = choices.source === 'builtIn' && !topic;

  const footer = choosing && (
    <StartBar
      creation={creation}
      label={t(topicMissing ? 'setUp.topicFirst' : 'setUp.start')}
      busy={setUp.chooseTopic.busy}
      onPress={() => setUp.start()}
    />
  );

  return (
    <Screen header={<Header title={t('setUp.title')} onBack={onLeave} />} footer={footer}>
      <PageTitle label={setUp.subject?.title} title={chapter.title}>
        <Txt tone="secondary">{factsOf(chapter)}</Txt>
        {chapter.topicId && <NotesButton topicId={chapter.topicId} label={t('notes.read')} />}
      </PageTitle>
      {taskId && <FromABook taskId={taskId} setUp={setUp} onTicked={onLeave} />}
      {choosing && <SetUpChoices chapter={chapter} setUp={setUp} />}
      {creation.state && (
        <Creating creation={creation} onUseBuiltIn={setUp.canUseBuiltIn ? setUp.startBuiltIn : undefined} />
      )}
      {!creation.state && !offered.data && <Loading error={offered.error} onRetry={offered.retry} />}
      {!creation.state && offered.data && needsModel && <NeedsModel readyChapters={setUp.readyChapters} />}
    </Screen>
  );
}
