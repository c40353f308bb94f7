import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { device } from '../../store/device.ts';
import type { AnswerSheet, SheetQuestion } from '../../store/practice/sheets.ts';
import { useAccount } from '../useAccount.ts';
import { usePace } from './usePace.ts';

export function useAnswering({ attempt, index, revisit }: AnswerSheet, question: SheetQuestion) {
  const { answering, sheets, outbox } = useAccount();
  const { id, questions, instantAnswers } = attempt;
  const stalled = useStore(outbox.state, (state) => state.stalled);
  const [overlay, setOverlay] = useState<'map' | 'confirm' | null>(null);
  const reachable = useStore(device.state, ({ online, inFront }) => online && inFront);
  useFocusEffect(useCallback(() => void (reachable && answering.refresh(id)), [answering, id, reachable]));

  useFocusEffect(
    useCallback(() => {
      sheets.setOnScreen(id);
      const clock = setInterval(() => {
        if (device.state.getState().inFront) sheets.addSecond(id);
        void answering.closeOverdue();
      }, 1000);
      return () => {
        clearInterval(clock);
        sheets.setOnScreen(null);
      };
    }, [answering, sheets, id]),
  );

  const blanks = questions.filter(({ chosenIndex }) => chosenIndex === null);
  const last = index === questions.length - 1;
  const handIn = () => void answering.finish(id);
  const finish = () => (blanks.length || revisit.length ? setOverlay('confirm') : handIn());

  function goTo(to: number) {
    setOverlay(null);
    void sheets.goTo(id, to);
  }

  return {
    locked: instantAnswers && question.chosenIndex !== null,
    marked: revisit.includes(question.id),
    stalled,
    last,
    blankCount: blanks.length,
    overlay,
    setOverlay,
    goTo,
    finish,
    handIn,
    choose: (chosenIndex: number | null) => void answering.choose(id, question.id, chosenIndex),
    toggleRevisit: () => void sheets.toggleRevisit(id, question.id),
    forward: () => (last ? finish() : goTo(index + 1)),
    back: () => goTo(index - 1),
    goToFirstOpen: () =>
      goTo(
        Math.max(
          0,
          questions.findIndex((each) => blanks.includes(each) || revisit.includes(each.id)),
        ),
      ),
  };
}

/** A test's clock, in seconds. `left` is null for a test with no time limit. */
export function useTestClock(sheet: AnswerSheet) {
  const { sheets } = useAccount();
  const { id, questionCount } = sheet.attempt;
  return {
    taken: useStore(sheets.state, ({ seconds }) => seconds[id] ?? 0),
    left: useStore(sheets.state, () => sheets.secondsLeft(sheet)),
    aim: questionCount * usePace(),
  };
}
