import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { entitlementRecord } from './records.ts';

const billingPlanId = z.enum(['monthly', 'yearly']);
const billingPlan = z.object({ id: billingPlanId, days: z.int() });
export type BillingPlan = z.infer<typeof billingPlan>;

const reply = z.object({ entitlement: entitlementRecord });

export const billingApi = {
  plans: {
    method: 'GET',
    path: '/billing/plans',
    summary: 'List the plans on offer: none when billing is off',
    access: 'student',
    reply: z.object({ plans: z.array(billingPlan) }),
  },
  entitlement: {
    method: 'GET',
    path: '/billing/entitlement',
    summary: 'Get the current tier',
    access: 'student',
    reply,
  },
  purchase: {
    method: 'POST',
    path: '/billing/purchase',
    summary: 'Take a plan, which runs on from any that is held. Local billing charges nothing',
    access: 'student',
    body: z.object({ id: z.uuid().optional(), planId: billingPlanId }),
    reply,
  },
  restore: { method: 'POST', path: '/billing/restore', summary: 'Restore Pro', access: 'student', reply },
} as const satisfies Record<string, Endpoint>;
