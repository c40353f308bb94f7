import { useTranslation } from 'react-i18next';
import { Creating } from '../../components/practice/Creating.tsx';
import { StartBar } from '../../components/practice/StartBar.tsx';
import { Card } from '../../components/ui/Card.tsx';
import { Header } from '../../components/ui/Header.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { PageTitle } from '../../components/ui/PageTitle.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { Txt } from '../../components/ui/Txt.tsx';
import { useOrderedSubjects } from '../../hooks/plan/useOrderedSubjects.ts';
import { useCreation } from '../../hooks/practice/useCreation.ts';
import { useMockPaper } from '../../hooks/practice/useMockPaper.ts';
import type { ScreenProps } from '../../navigation/routes.ts';

export function MockSetUpScreen({ route, navigation }: ScreenProps<'MockSetUp'>) {
  const { t } = useTranslation(['practice', 'plan']);
  const { subjectId } = route.params;
  const subject = useOrderedSubjects().find(({ id }) => id === subjectId);
  const creation = useCreation(subjectId);
  const { level, questions, minutes } = useMockPaper()(subject?.chapters ?? []);
  const ready = subject && !creation.state;
  return (
    <Screen
      header={<Header title={t('mock.title')} onBack={navigation.goBack} />}
      footer={
        ready && (
          <StartBar
            creation={creation}
            label={t('mock.start')}
            onPress={() => creation.start({ kind: 'mock', subjectId })}
          />
        )
      }
    >
      {subject ? (
        <PageTitle label={t('mock.size', { questions, minutes })} title={subject.title} />
      ) : (
        <Notice text={t('plan:subjects.gone')} />
      )}
      {ready && (
        <Card>
          <Txt>{t(level === 'foundation' ? 'mock.wholePaper' : 'mock.section')}</Txt>
          <Txt>{t('mock.marking')}</Txt>
          <Notice icon="time-outline" text={t('mock.clock')} />
        </Card>
      )}
      {creation.state && <Creating creation={creation} />}
    </Screen>
  );
}
