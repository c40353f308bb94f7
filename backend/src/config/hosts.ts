const LOOPBACK = /^(?:localhost|127(?:\.\d{1,3}){3}|::1|\[::1\])$/i;
const HOME_NETWORK = /^(?:10\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+$/;

export const isLoopback = (host: string): boolean => LOOPBACK.test(host);

/** Beyond this computer and its own network. Listening on every address counts. */
export const isPublic = (host: string): boolean => !isLoopback(host) && !HOME_NETWORK.test(host);

export const hostOf = (url: string): string => (URL.canParse(url) ? new URL(url).hostname : '');
