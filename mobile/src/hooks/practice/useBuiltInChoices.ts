import type { TopicRecord } from '@cma/core/api/practice.ts';
import { TEST_LENGTHS, type TestMix } from '@cma/core/practice/question.ts';
import { useCallback, useState } from 'react';
import { useAccount } from '../useAccount.ts';
import { useFetched } from '../useFetched.ts';

/** Which of a topic's questions a test draws on. Until the server has said what there is, that is all of them. */
export function useBuiltInChoices(topic: TopicRecord | undefined) {
  const { sources } = useAccount();
  const topicId = topic?.id;
  const { data: tests } = useFetched(
    useCallback(async () => (topicId ? sources.testsOn(topicId) : null), [sources, topicId]),
  );
  const [unitId, setUnitId] = useState<string>();
  const [wantedMix, setMix] = useState<TestMix>('mixed');

  const units = tests?.units ?? [];
  const unit = units.find(({ id }) => id === unitId);
  const mixes = (unit ?? tests)?.mixes ?? [];
  const { mix, lengths } = mixes.find((each) => each.mix === wantedMix) ??
    mixes[0] ?? { mix: 'mixed' as const, lengths: topic?.lengths ?? TEST_LENGTHS };
  return { units, unit, setUnitId, mixes: mixes.map((each) => each.mix), mix, setMix, lengths };
}

export type BuiltInChoices = ReturnType<typeof useBuiltInChoices>;
