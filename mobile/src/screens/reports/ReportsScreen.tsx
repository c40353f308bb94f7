import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FinishForecast } from '../../components/reports/FinishForecast.tsx';
import { OverallShare } from '../../components/reports/OverallShare.tsx';
import { PaperStandings } from '../../components/reports/PaperStandings.tsx';
import { StandingList } from '../../components/reports/StandingList.tsx';
import { SubjectShares } from '../../components/reports/SubjectShares.tsx';
import { WeeklyHours } from '../../components/reports/WeeklyHours.tsx';
import { SyncNotices } from '../../components/shell/SyncNotices.tsx';
import { TabHeader } from '../../components/shell/TabHeader.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { Txt } from '../../components/ui/Txt.tsx';
import { useReports } from '../../hooks/reports/useReports.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { layout } from '../../styles/layout.ts';

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const { overall, subjects, finish, weeks, weak, strong, online, askForTips } = useReports();

  return (
    <Screen header={<TabHeader tab="Reports" />}>
      <SyncNotices />
      {overall.totalMinutes === 0 ? (
        <EmptyState icon="stats-chart-outline" title={t('empty.title')} text={t('empty.text')}>
          <Button label={t('empty.action')} onPress={() => navigation.navigate('AddSubjects')} />
        </EmptyState>
      ) : (
        <>
          <View style={layout.stack}>
            <OverallShare {...overall} />
            <FinishForecast {...finish} />
            <Button icon="sparkles-outline" label={t('tips.action')} disabled={!online} onPress={askForTips} />
            {!online && (
              <Txt kind="caption" tone="secondary" style={layout.centeredText}>
                {t('tips.offline')}
              </Txt>
            )}
          </View>
          <PaperStandings />
          <WeeklyHours weeks={weeks} />
          <SubjectShares subjects={subjects} />
          <StandingList standing="weak" chapters={weak} />
          <StandingList standing="strong" chapters={strong} />
        </>
      )}
    </Screen>
  );
}
