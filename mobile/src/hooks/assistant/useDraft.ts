import { messageText, roomInMessage } from '@cma/core/api/assistant.ts';
import { useStore } from 'zustand';
import type { Draft } from '../../store/assistant/unsent.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import type { Conversation } from './useConversation.ts';

/** The message being typed in a thread. It starts with the thread's last mode and its subject. */
export function useDraft(threadId: string, { thread, exchanges, waiting, online }: Conversation) {
  const { assistant } = useAccount();
  const { subjects } = useSnapshot();
  const saved = useStore(assistant.state, ({ drafts }) => drafts[threadId]);
  const draft: Draft = saved ?? { text: '', mode: exchanges.at(-1)?.mode ?? 'explain' };
  const subjectId = draft.subjectId === undefined ? thread?.subjectId : draft.subjectId;
  const subject = subjects.find(({ id }) => id === subjectId);
  const { error } = messageText.safeParse(draft.text);
  const edit = (changes: Partial<Draft>) => assistant.setDraft(threadId, { ...draft, ...changes, prefilled: false });

  return {
    draft,
    subject,
    subjects,
    room: roomInMessage(draft.text),
    problem: draft.text.trim() ? error?.issues[0]?.message : undefined,
    canSend: online && !waiting && !error,
    edit,
    /** A thread that the server does not hold yet, or cannot be reached for, gets its tag with the next message. */
    tag(tagged: string | null) {
      edit({ subjectId: tagged });
      if (thread) void Promise.allSettled([assistant.tag(threadId, tagged)]);
    },
    send() {
      // Read afresh, as a second tap can come before the emptied field is drawn.
      if (assistant.state.getState().drafts[threadId] !== draft) return;
      // The tagged subject may have been deleted since.
      void assistant.send(threadId, subjectId && !subject ? { ...draft, subjectId: null } : draft);
    },
  };
}

export type DraftForm = ReturnType<typeof useDraft>;
