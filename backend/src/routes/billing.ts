import { billingApi } from '@cma/core/api/billing.ts';
import { entitlementOf, plansOnOffer, purchase, restore } from '../services/billing.ts';
import { route, studentRoute } from './route.ts';

export const billingRoutes = [
  route(billingApi.plans, async ({ settings }) => ({ plans: plansOnOffer(settings) })),
  studentRoute(billingApi.entitlement, async (scope) => ({ entitlement: entitlementOf(scope) })),
  studentRoute(billingApi.purchase, async (scope, { body }) => ({
    entitlement: await purchase(scope, body.planId, body.id),
  })),
  studentRoute(billingApi.restore, async (scope) => ({ entitlement: await restore(scope) })),
];
