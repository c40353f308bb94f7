import { recordingScheduler } from './recording.ts';

/** A browser cannot show a notification at a set time once its page is closed. */
export const deviceScheduler = recordingScheduler('unsupported');
