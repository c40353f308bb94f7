import { resolve } from 'node:path';

/** npm runs a script in the project's root, and leaves the folder where the command was typed in INIT_CWD. */
export const asTyped = (path: string) => resolve(process.env.INIT_CWD ?? '', path);
