import type { ReviewedQuestion } from '@cma/core/api/practice.ts';
import { excerpt } from '@cma/core/excerpt.ts';
import { isRight } from '@cma/core/practice/scoring.ts';
import { i18n } from '../locales/i18n.ts';

const QUOTED_CHARACTERS = 140;

const quote = (text: string) => excerpt(text, QUOTED_CHARACTERS);

/** A short message about a reviewed question. The id lets the server give the model the whole of it. */
export function assistantPrefill(question: ReviewedQuestion): { text: string; questionId: string } {
  const { id, stem, options, chosenIndex } = question;
  const choice = chosenIndex === null ? undefined : options[chosenIndex];
  const outcome = choice === undefined ? 'blank' : isRight(question) ? 'right' : 'wrong';
  return {
    questionId: id,
    text: i18n.t(`review:prefill.${outcome}`, { stem: quote(stem), choice: quote(choice ?? '') }),
  };
}
