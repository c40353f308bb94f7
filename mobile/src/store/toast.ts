import { createStore } from 'zustand/vanilla';

/** An object, so that the same words shown twice are two toasts. */
const state = createStore<{ current: { text: string } | null }>(() => ({ current: null }));

export const toast = {
  state,
  show: (text: string) => state.setState({ current: { text } }),
  hide: () => state.setState({ current: null }),
};
