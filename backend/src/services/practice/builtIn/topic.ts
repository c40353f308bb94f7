import type { Level } from '@cma/core/api/fields.ts';
import type { Concept } from './concept.ts';
import type { Family } from './family.ts';

/** The built-in questions for one chapter. */
export interface Topic {
  /** Stored with students' chapters, so it never changes. */
  id: string;
  title: string;
  level: Level;
  /** The catalogue chapters that it serves. The paper matters: "Transfer Pricing" is two different chapters. */
  chapters: { paper: string; title: string }[];
  /** Other titles that a student might type for it. Each must mean this topic and no other at its level. */
  aliases?: string[];
  families?: Family[];
  concepts?: Concept[];
}
