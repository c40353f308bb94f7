import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { newId } from './ids.ts';

/** Keeps the screen on until the returned function is called. A browser may refuse, and the timer is right without it. */
export function keepAwake(): () => void {
  const tag = newId();
  const held = Promise.allSettled([activateKeepAwakeAsync(tag)]);
  return () => void held.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
}
