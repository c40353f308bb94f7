import type { BillingPlan } from '@cma/core/api/billing.ts';
import type { FREE_PER_DAY } from '@cma/core/limits.ts';
import type { Entitlement } from '@cma/core/api/records.ts';
import { createStore } from 'zustand/vanilla';
import type { AccountServices } from './accountServices.ts';
import type { Study } from './study.ts';

/** The free limit that was reached, or `browsing` when the student asked to see the plans. */
export type OfferReason = keyof typeof FREE_PER_DAY | 'browsing';

export function createSubscription({ billing, newId, now }: AccountServices, study: Study) {
  const state = createStore<{ reason: OfferReason | null; onPro?: () => void }>(() => ({ reason: null }));
  const close = () => state.setState({ reason: null }, true);

  let purchaseId: string | undefined;

  async function take(entitlement: Entitlement) {
    await study.update(() => ({ entitlement }));
    if (entitlement.tier === 'pro') {
      state.getState().onPro?.();
      close();
    }
    return entitlement;
  }

  return {
    state,
    close,
    /** `onPro` carries on with what the limit stopped. */
    offer: (reason: OfferReason, onPro?: () => void) => state.setState({ reason, onPro }),
    /** The device's copy can outlive the plan, as when the student is offline on its last day. */
    inForce: (held: Entitlement): Entitlement =>
      held.expiresAt && new Date(held.expiresAt) <= now() ? { tier: 'free', expiresAt: null } : held,
    /** Also brings the tier up to date, since it may have changed on another device. */
    async plans() {
      const [plans, entitlement] = await Promise.all([billing.plans(), billing.current()]);
      await study.update(() => ({ entitlement }));
      return plans;
    },
    async purchase(planId: BillingPlan['id']) {
      const before = study.current()?.entitlement.expiresAt ?? '';
      const bought = await billing.purchase(planId, (purchaseId ??= newId())).catch(async (error: unknown) => {
        // Only the reply may have been lost.
        const held = await billing.current().catch(() => null);
        if (held?.expiresAt && held.expiresAt > before) return held;
        void study.sync();
        throw error;
      });
      purchaseId = undefined;
      return take(bought);
    },
    restore: () => billing.restore().then(take),
  };
}

export type Subscription = ReturnType<typeof createSubscription>;
