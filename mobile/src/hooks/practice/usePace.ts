import { EXAM_PACE_SECONDS } from '@cma/core/practice/scoring.ts';
import { useSnapshot } from '../useAccount.ts';

/** The seconds for one question in the student's own exam. */
export const usePace = (): number => EXAM_PACE_SECONDS[useSnapshot().user.level];
