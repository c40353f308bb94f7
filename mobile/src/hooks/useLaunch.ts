import { useEffect } from 'react';
import { useStore } from 'zustand';
import { device } from '../store/device.ts';
import { revokeHeld } from '../store/revocation.ts';
import { session } from '../store/session.ts';
import { signIn } from '../store/signIn.ts';
import { useOnline } from './useOnline.ts';

/** Starts the app. Gives the session once there is something to draw, and null until then. */
export function useLaunch() {
  useEffect(() => {
    const stopWatching = device.watch();
    void signIn.resumeCode().then(session.resume);
    return () => {
      stopWatching();
      session.suspend();
    };
  }, []);

  const online = useOnline();
  const current = useStore(session.state);
  useEffect(() => void Promise.all([signIn.meetServer(), revokeHeld()]), [online, current.status]);
  const fontsSettled = useStore(device.state, (state) => state.fontsSettled);
  return fontsSettled && current.status !== 'opening' ? current : null;
}
