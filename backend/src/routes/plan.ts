import { planApi } from '@cma/core/api/plan.ts';
import { changeWithAdvice } from '../services/plan/advice.ts';
import { applyCompletions } from '../services/plan/completions.ts';
import { regenerate } from '../services/plan/replan.ts';
import { logSession } from '../services/plan/sessions.ts';
import { readSnapshot } from '../services/sync.ts';
import { route, studentRoute } from './route.ts';

export const planRoutes = [
  studentRoute(planApi.complete, async (scope, { body }) => ({
    outcomes: await applyCompletions(scope, body.completions),
  })),
  studentRoute(planApi.logSession, async (scope, { body }) => {
    await logSession(scope, body);
    return {};
  }),
  route(planApi.regenerate, (context, { accountId }) =>
    changeWithAdvice(context, accountId, (scope) => regenerate(scope).then(() => true), readSnapshot),
  ),
];
