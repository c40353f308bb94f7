import { createStore } from 'zustand/vanilla';

/** Where the screen was just tapped, for as long as a second tap there would be half of a double tap. */
export const lastTap = createStore<{ spot: { x: number; y: number } | null }>(() => ({ spot: null }));
