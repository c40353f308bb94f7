import { hoursThatFit } from '../../utils/hoursThatFit.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useAction } from '../useAction.ts';
import { useToday } from '../useToday.ts';

export function useShortfall() {
  const { plan, user } = useSnapshot();
  const today = useToday();
  const apply = useAction(useAccount().settings.change);
  if (!plan?.shortfallMinutes || today >= user.examDate) return null;
  return { minutes: plan.shortfallMinutes, remedy: hoursThatFit(plan, user), apply };
}
