import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChapterList } from '../../components/practice/ChapterList.tsx';
import { DueMistakes } from '../../components/practice/DueMistakes.tsx';
import { PastResults } from '../../components/practice/PastResults.tsx';
import { TestsInHand } from '../../components/practice/TestsInHand.tsx';
import { SyncNotices } from '../../components/shell/SyncNotices.tsx';
import { TabHeader } from '../../components/shell/TabHeader.tsx';
import { Pills } from '../../components/ui/Pills.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { usePracticeHome } from '../../hooks/practice/usePracticeHome.ts';
import { layout } from '../../styles/layout.ts';

const VIEWS = ['chapters', 'results'] as const;

export function PracticeScreen() {
  const { t } = useTranslation('practice');
  const { view, setView } = usePracticeHome();
  const top = (
    <View style={layout.stack}>
      <SyncNotices />
      <TestsInHand />
      <DueMistakes />
      <Pills
        label={t('view.label')}
        choices={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </View>
  );
  return (
    <Screen list header={<TabHeader tab="Practice" />}>
      {view === 'chapters' ? (
        <ChapterList top={top} />
      ) : (
        <PastResults top={top} onPickChapter={() => setView('chapters')} />
      )}
    </Screen>
  );
}
