import type { Fault, Question } from '@cma/core/practice/question.ts';
import { createReplyReader, NOTHING_READ } from '@cma/core/practice/replyReader.ts';
import type { Ending, Model, ModelReply } from '../ai/model.ts';
import { questionPrompt, type QuestionRequest } from '../ai/questionPrompt.ts';

interface GenerationOptions {
  studentId?: string;
  signal?: AbortSignal;
  /** Called when the number of questions that are ready changes. It never passes `count`, and can fall. */
  onProgress?: (ready: number) => void;
}

export interface Generation {
  /** Exactly the number asked for, with options as the model ordered them, or null. */
  questions: Question[] | null;
  faults: Fault[];
  calls: number;
}

const MAX_CALLS = 2;

/** The retry is the last chance, so it asks for more than are missing. */
export const withSpares = (missing: number) => missing + 3 + Math.floor(missing / 4);

const CALL_FAULTS: Partial<Record<Ending, string>> = {
  'cut off': 'the model ran out of tokens or context',
  silent: 'the model was silent for longer than AI_TIMEOUT_S',
  overdue: 'the reply took longer than AI_DEADLINE_S',
  'too long': 'the reply passed 1 MB',
  busy: 'too many calls were waiting for the model',
  failed: 'the model could not be reached, or broke off',
};

function faultsOfCall({ ending, status }: ModelReply, found: number): Fault[] {
  const reason = status ? `the model's server answered HTTP ${status}` : CALL_FAULTS[ending];
  if (reason) return [{ rule: 'call', reason }];
  const isEmpty = ending === 'complete' && found === 0;
  return isEmpty ? [{ rule: 'wrapping', reason: 'the reply held no question in the JSON form asked for' }] : [];
}

/** Asks the model for a test, keeps the questions that pass every check, and asks once more if too few do. */
export async function generateQuestions(
  model: Model,
  request: QuestionRequest,
  { studentId, signal, onProgress }: GenerationOptions = {},
): Promise<Generation> {
  const { count, recentStems } = request;
  const callFaults: Fault[] = [];
  let reading = NOTHING_READ;
  let calls = 0;

  let reported = 0;
  function report(ready: number) {
    if (Math.min(ready, count) === reported) return;
    reported = Math.min(ready, count);
    onProgress?.(reported);
  }

  while (calls < MAX_CALLS && reading.questions.length < count && !signal?.aborted) {
    const earlier = reading;
    const prompt = questionPrompt(
      {
        ...request,
        count: calls === 0 ? count : withSpares(count - earlier.questions.length),
        recentStems: [...earlier.questions.map(({ stem }) => stem), ...recentStems],
      },
      [...callFaults, ...earlier.faults],
    );
    const reader = createReplyReader(earlier);
    calls += 1;
    // The reply is read to its end even once enough look ready: a late `</think>` or a second key can undo them.
    const reply = await model.ask({
      ...prompt,
      studentId,
      signal,
      onText(piece) {
        reader.push(piece);
        report(reader.ready());
      },
    });
    reading = reader.finish();
    callFaults.push(...faultsOfCall(reply, reading.verdicts.length - earlier.verdicts.length));
    report(reading.questions.length);
  }

  const isDelivered = reading.questions.length >= count && !signal?.aborted;
  return {
    questions: isDelivered ? reading.questions.slice(0, count) : null,
    faults: [...callFaults, ...reading.faults],
    calls,
  };
}
