import type { BillingPlan } from '@cma/core/api/billing.ts';
import type { Entitlement } from '@cma/core/api/records.ts';
import { useState } from 'react';
import { useStore } from 'zustand';
import { i18n } from '../locales/i18n.ts';
import { toast } from '../store/toast.ts';
import { useAccount, useSnapshot } from './useAccount.ts';
import { useAction } from './useAction.ts';
import { useFetched } from './useFetched.ts';

/** Why the subscription sheet is open, or null when it is not. */
export const useOfferReason = () => useStore(useAccount().subscription.state, ({ reason }) => reason);

const tell = ({ tier }: Entitlement) =>
  toast.show(i18n.t(tier === 'pro' ? 'billing:nowPro' : 'billing:nothingToRestore'));

export function useTier() {
  const { subscription } = useAccount();
  return {
    entitlement: subscription.inForce(useSnapshot().entitlement),
    showPlans: () => subscription.offer('browsing'),
    restore: useAction(() => subscription.restore().then(tell)),
  };
}

export function useSubscription() {
  const { subscription } = useAccount();
  const [planId, setPlanId] = useState<BillingPlan['id']>('monthly');
  const purchase = useAction(() => subscription.purchase(planId).then(tell));
  const { restore } = useTier();
  return { plans: useFetched(subscription.plans), planId, setPlanId, purchase, restore, close: subscription.close };
}
