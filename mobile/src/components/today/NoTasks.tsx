import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { Button } from '../ui/Button.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';

const ICONS = {
  examDay: 'school-outline',
  examPassed: 'flag-outline',
  noSubjects: 'library-outline',
  nothingPlanned: 'calendar-clear-outline',
} as const;

/** Why the day has no tasks, and what to do next. */
export function NoTasks({ situation }: { situation: keyof typeof ICONS }) {
  const { t } = useTranslation('today');
  const { navigate } = useAppNavigation();
  const actions = {
    examPassed: () => navigate('Settings'),
    noSubjects: () => navigate('AddSubjects'),
    nothingPlanned: () => navigate('Tabs', { screen: 'Plan' }),
  };
  return (
    <EmptyState icon={ICONS[situation]} title={t(`${situation}.title`)} text={t(`${situation}.text`)}>
      {situation !== 'examDay' && <Button label={t(`${situation}.action`)} onPress={actions[situation]} />}
    </EmptyState>
  );
}
