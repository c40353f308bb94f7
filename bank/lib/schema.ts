// The form of the bank's data files. Every YAML value is read as text, so that `1.50` or `No` stays as written.
import { LEVELS } from '@cma/core/api/fields.ts';
import { z } from 'zod';

const text = z.string().trim().min(1);
const name = z.string().regex(/^[a-z][a-zA-Z0-9-]*$/, 'Use letters, digits and hyphens, starting with a small letter');
const flag = z.stringbool().default(false);

const place = z.strictObject({ unit: name, section: name });
const labels = place.extend({
  /** An Act's id from `acts.yaml`, then the provision: `contract 2(h)`. */
  source: z
    .string()
    .regex(/^[a-z0-9-]+ \S/, 'Give an Act and its section, such as "contract 2(h)"')
    .optional(),
  /** What the point rests on, where there was no text to check it against: `Ind AS 2`. */
  basis: text.optional(),
});
export type Labels = z.infer<typeof labels>;

export const actsFile = z.record(
  name,
  z.strictObject({ name: text, checkedTo: z.string().regex(/^\d{4}$/), part: text.default('section') }),
);
export type Acts = z.infer<typeof actsFile>;

export const topicFile = z.strictObject({
  title: text,
  level: z.enum(LEVELS),
  /** Other titles that a student might type for it. */
  aliases: z.array(text).default([]),
  /** Every item must then give a source or a basis. */
  statute: flag,
  /** Lifts the rule that a mixed test is at most half calculations. */
  mostlyCalculations: flag,
  units: z.record(name, text),
  families: z.record(name, labels).default({}),
  /** Items of other topics, by their whole id, each with its place in this one. */
  borrowed: z.record(z.string().regex(/^[^/]+\/[^/]+$/, 'Give topic/item'), place).default({}),
});

const concept = labels.extend({
  stem: text,
  answer: text,
  explanation: text,
  /** Each wrong option, and why it is wrong. */
  wrong: z.record(text, text).refine((wrong) => Object.keys(wrong).length === 3, 'Give three wrong options'),
});
export type Concept = z.infer<typeof concept>;

export const conceptsFile = z.record(name, concept);

export const wordingsFile = z.record(text, text);

/** By section of the notes: how a student might ask for it, parted by bars. */
export const doubtsFile = z.record(
  name,
  text.transform((doubts) => doubts.split(' | ')),
);
