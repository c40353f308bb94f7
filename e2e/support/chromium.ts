import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (name: string) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find(existsSync);

/** The browser that CHROMIUM names, or the one on the PATH. */
export const launchOptions = { executablePath: process.env.CHROMIUM ?? onPath('chromium') };

export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-IN', timezoneId: 'UTC' };
