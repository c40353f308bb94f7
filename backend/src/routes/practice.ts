import { practiceApi } from '@cma/core/api/practice.ts';
import { chooseTopic } from '../services/chapters.ts';
import { answerQuestion, finishAttempt, reportQuestion } from '../services/practice/answering.ts';
import { pageOfAttempts, readAttempt } from '../services/practice/attempts.ts';
import { cancelGeneration, countReady } from '../services/practice/lease.ts';
import { startAttempt } from '../services/practice/start.ts';
import { topics } from '../services/practice/topics.ts';
import { route, studentRoute } from './route.ts';

export const practiceRoutes = [
  route(practiceApi.sources, async ({ model }) => ({ modelConnected: model !== null, topics: topics.records() })),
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
  route(practiceApi.list, (context, { accountId, query }) => pageOfAttempts(context, accountId, query.before)),
  route(practiceApi.read, (context, { accountId, params }) => readAttempt(context, accountId, params.id)),
  studentRoute(practiceApi.answer, async (scope, call) => ({ key: await answerQuestion(scope, call) })),
  studentRoute(practiceApi.finish, finishAttempt),
  studentRoute(practiceApi.report, async (scope, call) => {
    await reportQuestion(scope, call);
    return {};
  }),
];
