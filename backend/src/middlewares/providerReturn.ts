import { APP_RETURN_URL, SOCIAL_CALLBACK_PATH } from '@cma/core/api/signIn.ts';
import express, { Router } from 'express';
import { z } from 'zod';
import { beganInApp } from '../services/signIn/social.ts';

const text = z.string().exactOptional();
/** Anything else that is posted, such as a name, stays out of the address. */
const postedReply = z.object({ code: text, state: text, iss: text, error: text }).catch({});

/** Passes a sign-in provider's reply to the app that began it. A provider can return only to an https address. */
export const passProviderReturn = (): Router =>
  Router()
    .post(SOCIAL_CALLBACK_PATH, express.urlencoded({ limit: '16kb' }), (request, response) => {
      response.redirect(303, `${SOCIAL_CALLBACK_PATH}?${new URLSearchParams(postedReply.parse(request.body))}`);
    })
    .get(SOCIAL_CALLBACK_PATH, (request, response, next) => {
      if (!beganInApp(request.query.state)) return next();
      response.redirect(APP_RETURN_URL + request.url.slice(request.url.indexOf('?')));
    });
