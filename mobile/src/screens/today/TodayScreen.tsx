import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DueMistakes } from '../../components/practice/DueMistakes.tsx';
import { SyncNotices } from '../../components/shell/SyncNotices.tsx';
import { TabHeader } from '../../components/shell/TabHeader.tsx';
import { DaySummary } from '../../components/today/DaySummary.tsx';
import { NoTasks } from '../../components/today/NoTasks.tsx';
import { RunningTimer } from '../../components/today/RunningTimer.tsx';
import { ShortfallNotice } from '../../components/today/ShortfallNotice.tsx';
import { MissedTasks, PlannedTasks } from '../../components/today/TaskLists.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useTodayScreen } from '../../hooks/today/useTodayScreen.ts';
import { layout } from '../../styles/layout.ts';

export function TodayScreen() {
  const { t } = useTranslation('today');
  const view = useTodayScreen();
  const { situation } = view;
  return (
    <Screen
      header={
        <TabHeader tab="Today">
          <IconButton icon="refresh" label={t('refresh')} disabled={view.refresh.busy} onPress={view.refresh.run} />
        </TabHeader>
      }
    >
      <View style={layout.stack}>
        <SyncNotices />
        {view.replanned && <Notice icon="calendar-outline" text={t('replanned')} />}
        <ShortfallNotice />
        <DaySummary view={view} />
        <RunningTimer />
        <DueMistakes />
      </View>
      {situation === 'studying' || situation === 'allDone' ? (
        <PlannedTasks view={view} />
      ) : (
        <NoTasks situation={situation} />
      )}
      {view.daysToExam > 0 && view.missed.length > 0 && <MissedTasks view={view} />}
    </Screen>
  );
}
