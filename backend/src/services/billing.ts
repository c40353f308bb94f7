import type { BillingPlan } from '@cma/core/api/billing.ts';
import type { Entitlement } from '@cma/core/api/records.ts';
import type { Settings } from '../config/settings.ts';
import { updateStudent } from '../database/repositories/students.ts';
import { refusal } from './refusal.ts';
import type { StudentScope } from './student.ts';
import { DAY_MS, later } from './time.ts';

// Local billing: it charges nothing and checks no receipt.
const PLANS: BillingPlan[] = [
  { id: 'monthly', days: 30 },
  { id: 'yearly', days: 365 },
];

const MOST_YEARS = 5;

export const plansOnOffer = ({ billing }: Settings): BillingPlan[] => (billing === 'local' ? PLANS : []);

export const entitlementOf = ({ student: { proUntil }, now }: StudentScope): Entitlement =>
  proUntil && proUntil > now ? { tier: 'pro', expiresAt: proUntil } : { tier: 'free', expiresAt: null };

/** The plan runs on from the one held. A call repeated under the same `id` adds nothing. */
export async function purchase(scope: StudentScope, planId: BillingPlan['id'], id?: string): Promise<Entitlement> {
  const { db, settings, student, now } = scope;
  const plan = plansOnOffer(settings).find(({ id }) => id === planId);
  if (!plan) throw refusal('billing_unavailable', 'Pro is not on sale at present');
  if (id === student.lastPurchaseId) return entitlementOf(scope);
  const proUntil = later(entitlementOf(scope).expiresAt ?? now, plan.days * DAY_MS);
  if (proUntil > later(now, MOST_YEARS * 366 * DAY_MS))
    throw refusal('billing_unavailable', `Pro can be held for at most ${MOST_YEARS} years ahead`);
  return entitlementOf({ ...scope, student: await updateStudent(db, student.id, { proUntil, lastPurchaseId: id }) });
}

/** With no store to ask, restoring keeps a plan that is running and otherwise grants a month. */
export async function restore(scope: StudentScope): Promise<Entitlement> {
  const held = entitlementOf(scope);
  return held.tier === 'pro' ? held : purchase(scope, 'monthly');
}
