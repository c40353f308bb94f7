import type { BillingPlan } from '@cma/core/api/billing.ts';
import type { Entitlement } from '@cma/core/api/records.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { toast } from '../store/toast.ts';
import { useAccount } from './useAccount.ts';
import { useAction } from './useAction.ts';
import { useFetched } from './useFetched.ts';

/** Why the subscription sheet is open, or null when it is not. */
export const useOfferReason = () => useStore(useAccount().subscription.state, ({ reason }) => reason);

export function useSubscription() {
  const { t } = useTranslation('billing');
  const { subscription } = useAccount();
  const [planId, setPlanId] = useState<BillingPlan['id']>('monthly');
  const tell = ({ tier }: Entitlement) => toast.show(t(tier === 'pro' ? 'nowPro' : 'nothingToRestore'));
  const purchase = useAction(() => subscription.purchase(planId).then(tell));
  const restore = useAction(() => subscription.restore().then(tell));
  return { plans: useFetched(subscription.plans), planId, setPlanId, purchase, restore, close: subscription.close };
}
