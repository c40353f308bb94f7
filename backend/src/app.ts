import compression from 'compression';
import cors from 'cors';
import express, { Router, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { WEB_BUILD_DIR } from './config/paths.ts';
import type { Context } from './context.ts';
import { readBody } from './middlewares/body.ts';
import { identifyCaller } from './middlewares/caller.ts';
import { replyWithError } from './middlewares/errors.ts';
import { passProviderReturn } from './middlewares/providerReturn.ts';
import { limitRate } from './middlewares/rateLimits.ts';
import { logRequests } from './middlewares/requestLog.ts';
import { serveWebApp } from './middlewares/webApp.ts';
import { ALL_ROUTES } from './routes/allRoutes.ts';
import { notFound } from './services/refusal.ts';

/** Is given each handler's work, which goes on after a dropped connection, so that shutdown can wait for it. */
type Track = (work: Promise<void>) => Promise<void>;

const VERBS = { GET: 'get', POST: 'post', PUT: 'put', PATCH: 'patch', DELETE: 'delete' } as const;
/** Expo's dev server. No other site may call: through the stand-in it could sign in as anyone. */
const LOCAL_PAGE = /^http:\/\/(?:localhost|127\.0\.0\.1)(?::\d+)?$/;

const noSuchAddress: RequestHandler = (_request, _response, next) => next(notFound('address'));

/** Loaded on first use, so that start-up does not pay for it. */
const serveApiDocs: RequestHandler = async (request, response, next) => {
  const { apiDocs } = await import('./routes/openApi.ts');
  apiDocs(request, response, next);
};

function createApi(context: Context, track: Track): Router {
  const api = Router().use(
    cors({ origin: !context.settings.production && LOCAL_PAGE }),
    (_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    },
    identifyCaller(context),
    limitRate(context, { name: 'api', limit: 600, windowMs: 60_000 }),
    ...readBody,
  );
  for (const { endpoint, serve } of ALL_ROUTES) {
    api[VERBS[endpoint.method]](endpoint.path, (request, response) => track(serve(context, request, response)));
  }
  if (!context.settings.production) api.get(['/openapi.json', '/docs{/*file}'], serveApiDocs);
  return api.use(noSuchAddress);
}

export function createApp(context: Context, track: Track): Express {
  const { production, proxies, sentryDsn } = context.settings;
  return express()
    .set('trust proxy', proxies)
    .set('etag', false)
    .use(
      logRequests(context.log),
      // Outside production the app is served over plain HTTP, where these would break it or raise warnings.
      helmet({
        contentSecurityPolicy: {
          directives: {
            upgradeInsecureRequests: null,
            connectSrc: ["'self'", ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
          },
        },
        strictTransportSecurity: production,
        crossOriginOpenerPolicy: production,
        originAgentCluster: production,
      }),
      compression(),
    )
    .use('/api', createApi(context, track))
    .use(passProviderReturn(), serveWebApp(WEB_BUILD_DIR), noSuchAddress, replyWithError(context));
}
