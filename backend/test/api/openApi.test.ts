import { expect, test } from 'vitest';
import { ALL_ROUTES } from '../../src/routes/allRoutes.ts';
import { aServer } from '../support/perTest.ts';

const documentOf = async ({ url }) => (await fetch(`${url}/api/openapi.json`)).json();

test('the document has every route, with its access, status and path parameters', async () => {
  const { paths } = await documentOf(await aServer());
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(ALL_ROUTES.length);
  for (const { method, path, access, status = 200, body } of ALL_ROUTES.map(({ endpoint }) => endpoint)) {
    const operation = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    const inPath = (operation.parameters ?? []).filter((parameter) => parameter.in === 'path');
    expect(
      inPath.map(({ name }) => `:${name}`),
      path,
    ).toEqual(path.match(/:\w+/g) ?? []);
    expect(operation.security, path).toHaveLength(access === 'public' ? 0 : 1);
    expect(Object.keys(operation.responses), path).toEqual([String(status), 'default']);
    expect('requestBody' in operation, path).toBe(body !== undefined);
  }
});

test('the document gives the rules that the server checks', async () => {
  const { paths } = await documentOf(await aServer());
  expect(paths['/leaderboard'].get.parameters).toMatchObject([
    { in: 'query', name: 'scope', schema: { enum: ['global', 'level'], default: 'global' } },
  ]);
  const { required, content } = paths['/onboarding'].post.requestBody;
  expect(required).toBe(true);
  expect(content['application/json'].schema.required).toContain('examDate');
  expect(content['application/json'].schema.properties.subjects.maxItems).toBe(50);
  expect(paths['/practice/attempts/{id}/finish'].post.requestBody.required).toBe(false);
});

test('the document and its page are served only outside production', async () => {
  const statuses = ({ url }) =>
    Promise.all(
      ['openapi.json', 'docs', 'docs/swagger-ui-bundle.js', 'docs/swagger-ui-init.js'].map(async (path) => {
        const response = await fetch(`${url}/api/${path}`);
        await response.text();
        return response.status;
      }),
    );
  const env = {
    NODE_ENV: 'production',
    AUTH: 'code',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'codes@example.com',
  };
  expect(await statuses(await aServer())).toEqual([200, 200, 200, 200]);
  expect(await statuses(await aServer({ env }))).toEqual([404, 404, 404, 404]);
});
