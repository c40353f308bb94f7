import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayList } from '../../components/plan/DayList.tsx';
import { EditNotices } from '../../components/plan/EditNotices.tsx';
import { SubjectList } from '../../components/plan/SubjectList.tsx';
import { ShortfallNotice } from '../../components/today/ShortfallNotice.tsx';
import { SyncNotices } from '../../components/shell/SyncNotices.tsx';
import { TabHeader } from '../../components/shell/TabHeader.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { Pills } from '../../components/ui/Pills.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { usePlanHome } from '../../hooks/plan/usePlanHome.ts';
import { layout } from '../../styles/layout.ts';

const VIEWS = ['days', 'subjects'] as const;

export function PlanScreen() {
  const { t } = useTranslation('plan');
  const { view, setView, regenerate, online } = usePlanHome();
  const top = (
    <View style={layout.stack}>
      <View style={layout.spread}>
        <Pills
          label={t('view.label')}
          choices={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={setView}
        />
        <Button
          kind="text"
          icon="refresh"
          label={t('regenerate')}
          disabled={!online}
          busy={regenerate.busy}
          onPress={regenerate.run}
        />
      </View>
      <EditNotices error={regenerate.error} />
      {online && <SyncNotices />}
      <ShortfallNotice />
    </View>
  );
  return (
    <Screen list header={<TabHeader tab="Plan" />}>
      {view === 'days' ? <DayList top={top} /> : <SubjectList top={top} />}
    </Screen>
  );
}
