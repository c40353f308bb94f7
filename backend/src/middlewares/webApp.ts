import { extname } from 'node:path';
import express, { Router } from 'express';

/** Expo puts a hash of the content in these files' names. */
const HASHED = /[.-][0-9a-f]{32}(?:@\dx)?\.\w+$/;

/** Serves the web build. A path that is not a file gets the app, which does its own routing. */
export const serveWebApp = (root: string): Router =>
  Router()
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
