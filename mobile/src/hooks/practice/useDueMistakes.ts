import { errorText } from '../../locales/i18n.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { toast } from '../../store/toast.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useAction } from '../useAction.ts';

export function useDueMistakes() {
  const { review } = useAccount();
  const navigation = useAppNavigation();
  const start = useAction(() =>
    review.open().then(
      (attemptId) => navigation.navigate('Attempt', { attemptId }),
      // The card may be gone by then, when the reason is that nothing is due.
      (error: unknown) => toast.show(errorText(error)),
    ),
  );
  return { count: useSnapshot().reviewsDue, start };
}
