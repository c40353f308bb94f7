import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../hooks/useAccount.ts';
import { useToday } from '../../hooks/useToday.ts';
import { Notice } from '../ui/Notice.tsx';

/** The red warning that the syllabus does not fit before the exam. Draws nothing when it does. */
export function ShortfallNotice() {
  const { t } = useTranslation(['today', 'common']);
  const { plan, user } = useSnapshot();
  const today = useToday();
  if (!plan?.shortfallMinutes || today >= user.examDate) return null;
  // Rounded up to a tenth, so that a shortfall of a few minutes never reads as none.
  const short = t('common:hours', { count: Math.ceil(plan.shortfallMinutes / 6) / 10 });
  const remedy = plan.hoursToFit
    ? t('shortfall.wouldFit', { daily: t('common:hours', { count: plan.hoursToFit }) })
    : t('shortfall.noneWouldFit');
  return <Notice tone="bad" text={t('shortfall.warning', { short, remedy })} />;
}
