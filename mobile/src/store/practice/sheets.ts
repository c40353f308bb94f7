import type { OpenAttempt } from '@cma/core/api/practice.ts';
import { createStore } from 'zustand/vanilla';
import type { Stored } from '../../services/storage/storedValues.ts';
import type { AccountServices } from '../accountServices.ts';

/** An attempt as it stands on this device. */
export type AnswerSheet = Stored<'sheets'>['sheet'];
export type SheetQuestion = OpenAttempt['questions'][number];

interface SheetsState {
  sheets: Record<string, AnswerSheet>;
  /** Time spent with each test open. It is apart from the sheets so that a tick of the clock redraws only the clock. */
  seconds: Record<string, number>;
  /** The test that was on screen when the app last ran. */
  onScreen: string | null;
}

const SAVE_CLOCK_EVERY_S = 5;

/** The open attempts, each stored on every change so that a closed app resumes where it was. */
export function createSheets({ storage, now }: AccountServices) {
  const saved = storage.folder('sheets');
  const savedOnScreen = storage.slot('testOnScreen');
  const state = createStore<SheetsState>(() => ({ sheets: {}, seconds: {}, onScreen: null }));

  const get = (id: string) => state.getState().sheets[id];
  const secondsOf = (id: string) => state.getState().seconds[id] ?? 0;

  const serverNow = ({ clockAheadMs }: AnswerSheet) => new Date(now().getTime() - clockAheadMs);

  function put(next: AnswerSheet) {
    const { id } = next.attempt;
    state.setState(({ sheets }) => ({ sheets: { ...sheets, [id]: next } }));
    return saved.item(id).write({ sheet: next, seconds: secondsOf(id) });
  }

  async function change(id: string, patch: (current: AnswerSheet) => Partial<AnswerSheet>) {
    const current = get(id);
    if (current) await put({ ...current, ...patch(current) });
  }

  return {
    state,
    get,
    secondsOf,
    change,
    serverNow,
    all: () => Object.values(state.getState().sheets),

    /** Null for a test with no time limit. */
    secondsLeft(timed: AnswerSheet): number | null {
      const { endsAt } = timed.attempt;
      return endsAt === null ? null : Math.max(0, Math.ceil((Date.parse(endsAt) - serverNow(timed).getTime()) / 1000));
    },

    async load() {
      const [all, onScreen] = await Promise.all([saved.readAll(), savedOnScreen.read()]);
      const found = all.flatMap(({ id, value }) => (value ? [{ id, ...value }] : []));
      state.setState({
        sheets: Object.fromEntries(found.map((each) => [each.id, each.sheet])),
        seconds: Object.fromEntries(found.map((each) => [each.id, each.seconds])),
        onScreen,
      });
    },

    /** Opens a sheet at its first blank, unless this device has one for the attempt already. */
    async begin(attempt: OpenAttempt) {
      const index = Math.max(
        0,
        attempt.questions.findIndex(({ chosenIndex }) => chosenIndex === null),
      );
      const clockAheadMs = attempt.serverTime ? now().getTime() - Date.parse(attempt.serverTime) : 0;
      if (!get(attempt.id)) await put({ attempt, index, revisit: [], handedIn: false, clockAheadMs });
    },

    changeQuestion: (id: string, questionId: string, patch: Partial<SheetQuestion>) =>
      change(id, ({ attempt }) => ({
        attempt: {
          ...attempt,
          questions: attempt.questions.map((each) => (each.id === questionId ? { ...each, ...patch } : each)),
        },
      })),

    goTo: (id: string, index: number) => change(id, () => ({ index })),

    toggleRevisit: (id: string, questionId: string) =>
      change(id, ({ revisit }) => ({
        revisit: revisit.includes(questionId)
          ? revisit.filter((each) => each !== questionId)
          : [...revisit, questionId],
      })),

    addSecond(id: string) {
      state.setState(({ seconds }) => ({ seconds: { ...seconds, [id]: secondsOf(id) + 1 } }));
      if (secondsOf(id) % SAVE_CLOCK_EVERY_S === 0) void change(id, () => ({}));
    },

    setOnScreen(onScreen: string | null) {
      state.setState({ onScreen });
      void savedOnScreen.write(onScreen);
    },

    remove(id: string) {
      state.setState(({ sheets }) => ({
        sheets: Object.fromEntries(Object.entries(sheets).filter(([key]) => key !== id)),
      }));
      return saved.item(id).remove();
    },
  };
}

export type Sheets = ReturnType<typeof createSheets>;
