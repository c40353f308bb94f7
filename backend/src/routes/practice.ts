import { practiceApi } from '@cma/core/api/practice.ts';
import { practiceOverviewApi } from '@cma/core/api/practiceOverview.ts';
import { chooseTopic } from '../services/chapters.ts';
import {
  answerQuestion,
  discardAttempt,
  finishAttempt,
  readAttempt,
  reportQuestion,
} from '../services/practice/answering.ts';
import { cancelGeneration, countReady } from '../services/practice/lease.ts';
import { pageOfAttempts, readOverview, readReadiness } from '../services/practice/overview.ts';
import { startAttempt } from '../services/practice/start.ts';
import { topicRecords } from '../services/practice/topics.ts';
import { route, studentRoute } from './route.ts';

export const practiceRoutes = [
  route(practiceApi.sources, async ({ model }) => ({ modelConnected: model !== null, topics: topicRecords() })),
  studentRoute(practiceApi.chooseTopic, async (scope, { params, body }) => ({
    chapter: await chooseTopic(scope, params.id, body.topicId),
  })),
  route(practiceApi.start, (context, { accountId, body }) => startAttempt(context, accountId, body)),
  route(practiceApi.progress, async (context, { accountId, params }) => ({
    ready: await countReady(context, accountId, params.id),
  })),
  studentRoute(practiceApi.cancel, async (scope, { params }) => ({
    cancelled: await cancelGeneration(scope, params.id),
  })),
  studentRoute(practiceOverviewApi.overview, readOverview),
  studentRoute(practiceOverviewApi.readiness, readReadiness),
  studentRoute(practiceApi.list, (scope, { query }) => pageOfAttempts(scope, query.before)),
  studentRoute(practiceApi.read, (scope, { params }) => readAttempt(scope, params.id)),
  studentRoute(practiceApi.discard, async (scope, { params }) => {
    await discardAttempt(scope, params.id);
    return {};
  }),
  studentRoute(practiceApi.answer, async (scope, call) => ({ key: await answerQuestion(scope, call) })),
  studentRoute(practiceApi.finish, finishAttempt),
  studentRoute(practiceApi.report, async (scope, call) => {
    await reportQuestion(scope, call);
    return {};
  }),
];
