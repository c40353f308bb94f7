import type { WrittenQuestion } from '@cma/core/practice/question.ts';

/** A question on settled matter, as the files in `concepts/` hold it. They are model-written and model-checked. */
export interface Concept {
  /** What it asks for: `definition`, `application`, `distinction`, `rule` or `exception`. A test mixes the kinds. */
  kind: string;
  stem: string;
  answer: string;
  explanation: string;
  wrong: { option: string; note: string }[];
}

/** The key comes first, and the server shuffles the question like any other. */
export const conceptQuestion = ({ stem, answer, explanation, wrong }: Concept): WrittenQuestion => ({
  stem,
  explanation,
  options: [answer, ...wrong.map(({ option }) => option)],
  correctIndex: 0,
  optionNotes: ['', ...wrong.map(({ note }) => note)],
});
