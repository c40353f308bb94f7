import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** `randomUUID` would do on a phone, but a browser withholds it from a page served over plain HTTP. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
