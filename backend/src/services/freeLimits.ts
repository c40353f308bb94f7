import { FREE_PER_DAY } from '@cma/core/limits.ts';
import { addFreeUse, countFreeUses } from '../database/repositories/freeUses.ts';
import { entitlementOf } from './billing.ts';
import { refusal } from './refusal.ts';
import type { StudentScope } from './student.ts';

type Kind = keyof typeof FREE_PER_DAY;

const USED_UP: Record<Kind, string> = {
  practice: "You have used today's free practice test",
  assistant: `You have used today's ${FREE_PER_DAY.assistant} free messages`,
};

const isFree = (scope: StudentScope) => entitlementOf(scope).tier === 'free';
const allowance = ({ student, today }: StudentScope, kind: Kind) => ({ studentId: student.id, kind, day: today });

export const isUsedUp = async (scope: StudentScope, kind: Kind, underWay = 0): Promise<boolean> =>
  isFree(scope) && (await countFreeUses(scope.db, allowance(scope, kind))) + underWay >= FREE_PER_DAY[kind];

/**
 * Refuses when today's free uses are gone, counting those `underWay` as used. Call it before slow work, which then
 * costs nothing if it fails.
 */
export async function checkFreeUse(scope: StudentScope, kind: Kind, underWay = 0): Promise<void> {
  if (await isUsedUp(scope, kind, underWay)) throw refusal('free_limit', USED_UP[kind]);
}

/** Checks again and counts one use. Call it in the transaction that saves what the use paid for. */
export async function spendFreeUse(scope: StudentScope, kind: Kind): Promise<void> {
  await checkFreeUse(scope, kind);
  if (isFree(scope)) await addFreeUse(scope.db, allowance(scope, kind));
}
