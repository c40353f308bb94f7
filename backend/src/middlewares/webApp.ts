import { extname } from 'node:path';
import { APP_RETURN_URL, SOCIAL_CALLBACK_PATH } from '@cma/core/api/signIn.ts';
import express, { Router } from 'express';
import { beganInApp } from '../services/signIn/social.ts';

/** Expo puts a hash of the content in these files' names. */
const HASHED = /[.-][0-9a-f]{32}(?:@\dx)?\.\w+$/;

/** Serves the web build. A path that is not a file gets the app, which does its own routing. */
export const serveWebApp = (root: string): Router =>
  Router()
    .get(SOCIAL_CALLBACK_PATH, (request, response, next) => {
      // A provider can return only to an https address, so the phone app gets its reply from here.
      if (!beganInApp(request.query.state)) return next();
      response.redirect(APP_RETURN_URL + request.url.slice(request.url.indexOf('?')));
    })
    .use(
      express.static(root, {
        setHeaders: (response, path) =>
          response.setHeader('Cache-Control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
      }),
    )
    .get('/{*path}', (request, response, next) => {
      if (extname(request.path)) return next();
      response.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } }, (error) => {
        if (error && !response.headersSent) next();
      });
    });
