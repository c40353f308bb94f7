import { openBank } from '@cma/bank/bank.ts';
import { BANK_DIR } from '../config/paths.ts';

/** The built-in questions and notes. Nothing is read until it is asked for. */
export const bank = openBank(BANK_DIR);
