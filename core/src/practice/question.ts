export const TEST_LENGTHS = [5, 10, 20] as const;
export type TestLength = (typeof TEST_LENGTHS)[number];

/** The most items in one review of mistakes. */
export const REVIEW_LENGTH = 20;

export const TEST_MIXES = ['mixed', 'theory', 'calculations'] as const;
export type TestMix = (typeof TEST_MIXES)[number];

/** A question as its source writes it, before any check. */
export interface WrittenQuestion {
  stem: string;
  explanation: string;
  calculation?: string;
  options: string[];
  answer?: string;
  correctIndex: number;
  optionNotes?: string[];
}

/** A question that has passed every check. */
export interface Question {
  stem: string;
  options: string[];
  correctIndex: number;
  explanation: string;
  /** One for each option: the mistake that leads to it, or '' where there is none to give. */
  optionNotes: string[];
  /** True only when the question's calculation singles out the key. */
  arithmeticChecked: boolean;
}

/** `call` is no rule on a question: the model failed, fell silent or never stopped. */
export type FaultRule =
  'call' | 'wrapping' | 'shape' | 'distinct' | 'readable' | 'answer' | 'calculation' | 'working' | 'repeats';

export interface Fault {
  rule: FaultRule;
  /** Worded for the model, which reads it in the retry. */
  reason: string;
}

export type Verdict = { ok: true; question: Question } | { ok: false; fault: Fault };
