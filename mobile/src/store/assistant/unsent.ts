import { createStore } from 'zustand/vanilla';
import type { Stored } from '../../services/storage/storedValues.ts';
import type { AccountServices } from '../accountServices.ts';

type Unsent = Stored<'unsentChat'>;
export type Draft = Unsent['drafts'][string];
export type Outgoing = Unsent['outgoing'][number];

/** What exists only on this device: each thread's draft, and the messages that have no answer yet. */
export function createUnsent({ storage }: AccountServices) {
  const saved = storage.slot('unsentChat');
  const state = createStore<Unsent>(() => ({ drafts: {}, outgoing: [] }));

  function change(patch: (current: Unsent) => Partial<Unsent>) {
    state.setState(patch);
    void saved.write(state.getState());
  }
  const find = (id: string) => state.getState().outgoing.find((message) => message.id === id);

  return {
    state,
    find,
    load: async () => state.setState((await saved.read()) ?? {}),

    /** Only the latest draft that the app wrote itself is kept. */
    setDraft: (threadId: string, next: Draft) =>
      change(({ drafts }) => ({
        drafts: {
          ...Object.fromEntries(Object.entries(drafts).filter(([, draft]) => !draft.prefilled)),
          [threadId]: next,
        },
      })),
    track: (message: Outgoing) =>
      change(({ outgoing }) => ({
        outgoing: find(message.id)
          ? outgoing.map((other) => (other.id === message.id ? message : other))
          : [...outgoing, message],
      })),
    settle: (id: string) => change(({ outgoing }) => ({ outgoing: outgoing.filter((other) => other.id !== id) })),
    forget: (id: string) =>
      change(({ drafts: { [id]: _, ...drafts }, outgoing }) => ({
        drafts,
        outgoing: outgoing.filter(({ threadId }) => threadId !== id),
      })),
  };
}

export type UnsentChat = ReturnType<typeof createUnsent>;

/** Each text that the student has typed or sent and the server may not have. */
export const unsentTexts = ({ drafts, outgoing }: Unsent): { threadId: string; text: string }[] =>
  [
    ...outgoing,
    ...Object.entries(drafts).flatMap(([threadId, { text, prefilled }]) => (prefilled ? [] : { threadId, text })),
  ].filter(({ text }) => text.trim());
