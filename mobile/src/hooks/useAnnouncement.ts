import { useEffect } from 'react';
import { device } from '../store/device.ts';

/** Has a phone's screen reader say the text, when there is one and whenever it changes. */
export function useAnnouncement(text: string | false | null | undefined): void {
  useEffect(() => {
    if (text) device.announce(text);
  }, [text]);
}
