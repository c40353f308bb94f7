import { test as base } from '@playwright/test';
import { startStandInModel, type StandInModel } from '../../backend/src/services/ai/standIn/server.ts';
import { startTestServer, type TestServer } from '../../backend/test/support/server.ts';

interface Fixtures {
  /** Set with `test.use`: whether the server is connected to the stand-in model. */
  withModel: boolean;
  /** Set with `test.use`: more settings for the server. */
  env: Record<string, string>;
  model: StandInModel;
  server: TestServer;
}

/** Each test has the real server to itself, on an empty database, and fails on any uncaught error in the page. */
export const test = base.extend<Fixtures>({
  withModel: [false, { option: true }],
  env: [{}, { option: true }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async model({}, provide) {
    const model = await startStandInModel();
    await provide(model);
    await model.close();
  },
  async server({ withModel, model, env }, provide) {
    const server = await startTestServer({
      env: { ...(withModel && { AI_BASE_URL: model.url, AI_MODEL: 'stand-in' }), ...env },
    });
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  async page({ page }, provide) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    base.expect(errors).toEqual([]);
  },
});

export { expect } from '@playwright/test';
