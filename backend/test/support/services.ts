// Servers on loopback that stand where an operator's outside services would.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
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
        mails.push({ to: envelope.rcptTo.map(({ address }) => address), body, code: /Enter (\d{6})/.exec(body)?.[1] });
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
