import { assistantApi } from '@cma/core/api/assistant.ts';
import { answerMessage } from '../services/assistant/send.ts';
import { readDraft, readThread, readThreads, removeThread, tagThread } from '../services/assistant/threads.ts';
import { route, studentRoute } from './route.ts';

export const assistantRoutes = [
  route(assistantApi.threads, (context, { accountId }) => readThreads(context, accountId)),
  studentRoute(assistantApi.read, (scope, { params }) => readThread(scope, params.id)),
  studentRoute(assistantApi.tag, async (scope, { params, body }) => ({
    thread: await tagThread(scope, params.id, body.subjectId),
  })),
  route(assistantApi.progress, async (context, { accountId, params }) => ({
    text: await readDraft(context, accountId, params.id),
  })),
  studentRoute(assistantApi.remove, async (scope, { params }) => {
    await removeThread(scope, params.id);
    return {};
  }),
  route(assistantApi.send, (context, { accountId, body }) => answerMessage(context, accountId, body)),
];
