import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import type { Draft } from '../../store/assistant/unsent.ts';
import { useAccount } from '../useAccount.ts';
import { useOnline } from '../useOnline.ts';

/** Opens a new conversation with a message ready in its field. `sendNow` sends it too, if there is a connection. */
export function useAskAssistant(): (draft: Draft & { sendNow?: boolean }) => void {
  const { assistant } = useAccount();
  const navigation = useAppNavigation();
  const online = useOnline();
  return ({ sendNow, ...message }) => {
    const draft = { ...message, prefilled: true };
    // A double tap must not open, or pay for, a second conversation.
    if (!navigation.isFocused()) return;
    const threadId = assistant.begin(draft);
    if (sendNow && online) void assistant.send(threadId, draft);
    navigation.navigate('Chat', { threadId });
  };
}
