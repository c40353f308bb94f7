import { planApi } from '@cma/core/api/plan.ts';
import { changeWithAdvice } from '../services/plan/advice.ts';
import { studyAhead } from '../services/plan/extraTasks.ts';
import { regenerate } from '../services/plan/replan.ts';
import { logSession } from '../services/plan/sessions.ts';
import { applyTicks } from '../services/plan/ticks.ts';
import { catchUpAndRead } from '../services/sync.ts';
import { route, studentRoute } from './route.ts';

export const planRoutes = [
  studentRoute(planApi.complete, async (scope, { body }) => ({
    outcomes: await applyTicks(scope, body.completions),
  })),
  studentRoute(planApi.logSession, async (scope, { body }) => {
    await logSession(scope, body);
    return {};
  }),
  studentRoute(planApi.studyAhead, async (scope, { params }) => {
    await studyAhead(scope, params.id);
    return catchUpAndRead(scope);
  }),
  route(planApi.regenerate, (context, { accountId }) =>
    changeWithAdvice(context, accountId, (scope) => regenerate(scope).then(() => true), catchUpAndRead),
  ),
];
