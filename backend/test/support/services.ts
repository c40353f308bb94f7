// Servers on loopback that stand where an operator's outside services would.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import express from 'express';
import { OAuth2Server } from 'oauth2-mock-server';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server that keeps what it is sent. */
export async function startMailServer() {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, { envelope }, done) {
      void text(stream).then((body) => {
        mails.push({ to: envelope.rcptTo.map(({ address }) => address), body, code: /Enter (\d+)/.exec(body)?.[1] });
        done();
      });
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const env = { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` };
  return { mails, env, close: () => new Promise((resolve) => smtp.close(resolve)) };
}

/** An OpenID Connect provider that signs in whoever `claims` describes, with no questions asked. */
export async function startProvider() {
  const oidc = new OAuth2Server();
  await oidc.issuer.keys.generate('RS256');
  await oidc.start(0, '127.0.0.1');
  oidc.issuer.url = `http://127.0.0.1:${oidc.address().port}`;
  const provider = {
    claims: { sub: 'one', email: 'asha@example.com', email_verified: true },
    env: { OIDC_ISSUER: oidc.issuer.url, OIDC_CLIENT_ID: 'planner', OIDC_NAME: 'Campus ID' },
    close: () => oidc.stop(),
  };
  oidc.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, provider.claims));
  return provider;
}

/** A stand-in that answers as Apple does: it refuses to give an email unless it may post its reply. */
export async function startPostingProvider() {
  const oidc = new OAuth2Server();
  await oidc.issuer.keys.generate('RS256');
  oidc.service.on('beforeTokenSigning', ({ payload }) =>
    Object.assign(payload, { email: 'asha@example.com', email_verified: 'true' }),
  );
  const app = express()
    .get('/.well-known/openid-configuration', (_request, response) => {
      const issuer = oidc.issuer.url;
      const endpoints = {
        authorization_endpoint: `${issuer}/ask`,
        token_endpoint: `${issuer}/token`,
        jwks_uri: `${issuer}/jwks`,
      };
      response.json({ issuer, ...endpoints, response_modes_supported: ['query', 'fragment', 'form_post'] });
    })
    .get('/ask', async ({ query, url }, response) => {
      if (query.response_mode !== 'form_post') return response.status(400).json({ error: 'invalid_request' });
      const granted = await fetch(oidc.issuer.url + url.replace('/ask', '/authorize'), { redirect: 'manual' });
      response.json({
        ...Object.fromEntries(new URL(granted.headers.get('location')).searchParams),
        user: '{"name":"Asha"}',
      });
    })
    .use(oidc.service.requestHandler);
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  oidc.issuer.url = `http://127.0.0.1:${server.address().port}`;
  return {
    env: { OIDC_ISSUER: oidc.issuer.url, OIDC_CLIENT_ID: 'planner' },
    close: () => void server.close().closeAllConnections(),
  };
}

/** A stand-in for Sentry that keeps each envelope as it arrived. */
export async function startSentryMock() {
  const envelopes = [];
  const server = createServer(async (request, response) => {
    envelopes.push(await text(request));
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const env = { SENTRY_DSN: `http://key@127.0.0.1:${server.address().port}/1` };
  return { envelopes, env, close: () => void server.close().closeAllConnections() };
}
