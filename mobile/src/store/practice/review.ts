import { practiceApi } from '@cma/core/api/practice.ts';
import { failedWith } from '../../services/api/failure.ts';
import type { AccountServices } from '../accountServices.ts';
import type { Outbox } from '../outbox.ts';
import type { Study } from '../study.ts';
import type { Answering } from './answering.ts';
import type { Sheets } from './sheets.ts';

interface Parts {
  outbox: Outbox;
  study: Study;
  sheets: Sheets;
  answering: Answering;
}

export function createReview({ api, newId }: AccountServices, { outbox, study, sheets, answering }: Parts) {
  // After a lost reply the same id fetches the review that was made.
  let nextId = newId();

  return {
    /** Gives the id of the review of mistakes under way, or of a new one. */
    async open(): Promise<string> {
      const begun = sheets.all().find(({ attempt, handedIn }) => attempt.kind === 'review' && !handedIn);
      if (begun) return begun.attempt.id;
      await outbox.flush();
      try {
        const attempt = await api(practiceApi.start, { body: { id: nextId, kind: 'review' } });
        nextId = newId();
        await answering.receive(attempt);
        return attempt.id;
      } catch (error) {
        if (failedWith(error, 'nothing_due')) void study.sync();
        throw error;
      }
    },
  };
}
