import { createStore } from 'zustand/vanilla';
import { announce, announceMark } from '../services/device/announce.ts';
import { keepAwake } from '../services/device/awake.ts';
import { watchConnection } from '../services/device/connection';
import { loadFonts } from '../services/device/fonts';
import { watchForeground } from '../services/device/foreground.ts';
import { localDay } from '../utils/dates.ts';

const CALENDAR_CHECK_MS = 1000;

const state = createStore(() => ({ online: true, inFront: true, fontsSettled: false, today: localDay(new Date()) }));

export const device = {
  state,
  announce,
  announceMark,
  keepAwake,

  /** Follows the device until the returned function is called. */
  watch(): () => void {
    // Without its fonts the app still reads well in the system's.
    const settle = () => state.setState({ fontsSettled: true });
    loadFonts().then(settle, settle);
    const turnPage = () =>
      localDay(new Date()) !== state.getState().today && state.setState({ today: localDay(new Date()) });
    turnPage();
    const calendar = setInterval(turnPage, CALENDAR_CHECK_MS);
    const stops = [
      watchConnection((online) => state.setState({ online })),
      watchForeground((inFront) => state.setState({ inFront, today: localDay(new Date()) })),
      () => clearInterval(calendar),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
