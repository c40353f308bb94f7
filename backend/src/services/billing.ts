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

export const plansOnOffer = ({ billing }: Settings): BillingPlan[] => (billing === 'local' ? PLANS : []);

export const entitlementOf = ({ student: { proUntil }, now }: StudentScope): Entitlement =>
  proUntil && proUntil > now ? { tier: 'pro', expiresAt: proUntil } : { tier: 'free', expiresAt: null };

/** The plan runs from now and never shortens the one held, so a repeated call does no harm. */
export async function purchase(scope: StudentScope, planId: BillingPlan['id']): Promise<Entitlement> {
  const { db, settings, student, now } = scope;
  const plan = plansOnOffer(settings).find(({ id }) => id === planId);
  if (!plan) throw refusal('billing_unavailable', 'Pro is not on sale at present');
  const proUntil = later(now, plan.days * DAY_MS);
  if (student.proUntil && student.proUntil > proUntil) return entitlementOf(scope);
  return entitlementOf({ ...scope, student: await updateStudent(db, student.id, { proUntil }) });
}

/** With no store to ask, restoring keeps a plan that is running and otherwise grants a month. */
export async function restore(scope: StudentScope): Promise<Entitlement> {
  const held = entitlementOf(scope);
  return held.tier === 'pro' ? held : purchase(scope, 'monthly');
}
