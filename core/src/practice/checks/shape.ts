import { z } from 'zod';

export const MAX_CHARACTERS = { stem: 2000, option: 400, explanation: 4000, note: 1000 };

const text = (name: string, max: number) =>
  z
    .string(`${name} must be a string`)
    .regex(/[^\s\p{Cf}]/u, `${name} is blank`)
    .refine((value) => [...value].length <= max, `${name} is longer than ${max} characters`);

const FOUR_OPTIONS = '"options" must be a list of exactly four strings';
const INDEX_RANGE = '"correctIndex" must be the integer 0, 1, 2 or 3';

/** Nothing is coerced. A calculation or notes of the wrong form are ignored, since the key does not rest on them. */
export const questionShape = z.object(
  {
    stem: text('"stem"', MAX_CHARACTERS.stem),
    options: z.array(text('an option', MAX_CHARACTERS.option), FOUR_OPTIONS).length(4, FOUR_OPTIONS),
    correctIndex: z.int(INDEX_RANGE).min(0, INDEX_RANGE).max(3, INDEX_RANGE),
    explanation: text('"explanation"', MAX_CHARACTERS.explanation),
    answer: z.string('"answer" must be a string').nullish(),
    calculation: z.string().catch(''),
    optionNotes: z.array(z.string().max(MAX_CHARACTERS.note)).length(4).nullable().catch(null),
  },
  'a question must be a JSON object',
);
