import type { QuestionSource } from '@cma/core/api/practice.ts';
import type { Chapter } from '@cma/core/api/records.ts';
import { TEST_LENGTHS, type TestLength } from '@cma/core/practice/question.ts';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useAction } from '../useAction.ts';
import { useBuiltInChoices } from './useBuiltInChoices.ts';
import { useCreation } from './useCreation.ts';
import { usePace } from './usePace.ts';

const lengthWithin = (lengths: readonly TestLength[], wanted: TestLength): TestLength =>
  lengths.filter((length) => length <= wanted).at(-1) ?? wanted;

export function useTestSetUp(chapter: Chapter) {
  const { sources } = useAccount();
  const { user, subjects, chapters } = useSnapshot();
  const offered = useStore(sources.state);
  const creation = useCreation(chapter.id);
  const [wantedLength, setLength] = useState<TestLength>(10);
  const [wantedSource, setSource] = useState<QuestionSource>('model');
  const [instantAnswers, setInstantAnswers] = useState(false);
  const [pickingTopic, setPickingTopic] = useState(false);

  const modelConnected = offered.data?.modelConnected ?? false;
  const topics = offered.data?.topics ?? [];
  const topic = topics.find(({ id }) => id === chapter.topicId);
  const builtIn = useBuiltInChoices(topic);
  const canUseBuiltIn = topic !== undefined || !chapter.fromCatalog;
  const source: QuestionSource = modelConnected && (wantedSource === 'model' || !canUseBuiltIn) ? 'model' : 'builtIn';
  const lengths: readonly TestLength[] = source === 'builtIn' ? builtIn.lengths : TEST_LENGTHS;
  const length = lengthWithin(lengths, wantedLength);

  useEffect(() => void sources.refresh(), [sources]);

  function start(from: QuestionSource = source) {
    const wish = { chapterId: chapter.id, questionCount: length, source: from, instantAnswers };
    if (from === 'model') return creation.start(wish);
    if (!topic) return setPickingTopic(true);
    creation.start({
      ...wish,
      questionCount: lengthWithin(builtIn.lengths, length),
      mix: builtIn.mix,
      unit: builtIn.unit?.id,
    });
  }

  return {
    offered: { ...offered, retry: sources.refresh },
    level: user.level,
    pace: usePace(),
    subject: subjects.find(({ id }) => id === chapter.subjectId),
    readyChapters: chapters.filter(({ topicId }) => topicId !== null),
    needsModel: !modelConnected && !canUseBuiltIn,
    canChooseSource: modelConnected && canUseBuiltIn,
    canUseBuiltIn,
    choices: { source, setSource, lengths, length, setLength, instantAnswers, setInstantAnswers },
    builtIn,
    topic,
    topics,
    pickingTopic,
    setPickingTopic,
    chooseTopic: useAction((id: string) => sources.chooseTopic(chapter.id, id)),
    creation,
    start,
    startBuiltIn() {
      creation.dismiss();
      setSource('builtIn');
      start('builtIn');
    },
  };
}

export type TestSetUp = ReturnType<typeof useTestSetUp>;
