import { statements } from './statements.ts';

export const up = statements();
