import type { QuestionSource } from '@cma/core/api/practice.ts';
import type { Chapter } from '@cma/core/api/records.ts';
import { TEST_LENGTHS, type TestLength } from '@cma/core/practice/question.ts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useAction } from '../useAction.ts';
import { useOnline } from '../useOnline.ts';

export function useTestSetUp(chapter: Chapter) {
  const { sources, generation, sheets } = useAccount();
  const { user, subjects, chapters } = useSnapshot();
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const offered = useStore(sources.state);
  const creation = useStore(generation.state);
  const [wantedLength, setLength] = useState<TestLength>(10);
  const [wantedSource, setSource] = useState<QuestionSource>('model');
  const [instantAnswers, setInstantAnswers] = useState(false);
  const [pickingTopic, setPickingTopic] = useState(false);

  const modelConnected = offered.data?.modelConnected ?? false;
  const topics = offered.data?.topics ?? [];
  const topic = topics.find(({ id }) => id === chapter.topicId);
  const canUseBuiltIn = topic !== undefined || !chapter.fromCatalog;
  const source: QuestionSource = modelConnected && (wantedSource === 'model' || !canUseBuiltIn) ? 'model' : 'builtIn';
  const lengths: readonly TestLength[] = source === 'builtIn' && topic ? topic.lengths : TEST_LENGTHS;
  const length = lengthWithin(lengths, wantedLength);
  const mine = creation.status !== 'idle' && creation.order.chapterId === chapter.id;

  useEffect(() => void sources.refresh(), [sources]);

  useEffect(() => {
    if (!focused || !mine || creation.status !== 'delivered') return;
    // A test that came while the student was elsewhere may have been taken since.
    if (sheets.get(creation.order.id)) navigation.replace('Attempt', { attemptId: creation.order.id });
    else generation.clearOutcome();
  }, [focused, mine, creation, navigation, sheets, generation]);

  useEffect(() => generation.clearOutcome, [generation]);

  function start(from: QuestionSource = source) {
    if (from === 'builtIn' && !topic) return setPickingTopic(true);
    const questionCount = from === 'builtIn' && topic ? lengthWithin(topic.lengths, length) : length;
    void generation.start({ chapterId: chapter.id, questionCount, source: from, instantAnswers });
  }

  return {
    offered: { ...offered, retry: sources.refresh },
    online: useOnline(),
    level: user.level,
    subject: subjects.find(({ id }) => id === chapter.subjectId),
    readyChapters: chapters.filter(({ topicId }) => topicId !== null),
    needsModel: !modelConnected && !canUseBuiltIn,
    canChooseSource: modelConnected && canUseBuiltIn,
    canUseBuiltIn,
    choices: { source, setSource, lengths, length, setLength, instantAnswers, setInstantAnswers },
    topic,
    topics,
    pickingTopic,
    setPickingTopic,
    chooseTopic: useAction((id: string) => sources.chooseTopic(chapter.id, id)),
    // One test is created at a time, so another chapter's shows here too, where it can be cancelled.
    creation: mine || creation.status === 'working' ? creation : null,
    start,
    startBuiltIn() {
      generation.clearOutcome();
      setSource('builtIn');
      start('builtIn');
    },
    cancel: generation.cancel,
    backToSetUp: generation.clearOutcome,
  };
}

export type TestSetUp = ReturnType<typeof useTestSetUp>;

const lengthWithin = (lengths: readonly TestLength[], wanted: TestLength): TestLength =>
  lengths.filter((length) => length <= wanted).at(-1) ?? wanted;
