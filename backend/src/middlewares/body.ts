import express, { type RequestHandler } from 'express';
import { refusal } from '../services/refusal.ts';

const MOST_VALUES = 20_000;

/** A megabyte can hold 300,000 empty objects, and a schema would find fault with each before it counted them. */
const boundValues: RequestHandler = (request, _response, next) => {
  const values: unknown[] = [request.body];
  for (const value of values) {
    const inside: unknown[] = typeof value === 'object' && value !== null ? Object.values(value) : [];
    if (values.length + inside.length > MOST_VALUES)
      return next(refusal('invalid_input', `A request can hold at most ${MOST_VALUES} values`));
    values.push(...inside);
  }
  next();
};

export const readBody = [express.json({ limit: '1mb' }), boundValues];
