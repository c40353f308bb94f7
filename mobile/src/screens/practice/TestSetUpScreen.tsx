import { useTranslation } from 'react-i18next';
import { SetUpView } from '../../components/practice/SetUpView.tsx';
import { Header } from '../../components/ui/Header.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useSnapshot } from '../../hooks/useAccount.ts';
import type { ScreenProps } from '../../navigation/routes.ts';

export function TestSetUpScreen({ route, navigation }: ScreenProps<'TestSetUp'>) {
  const { t } = useTranslation('practice');
  const chapter = useSnapshot().chapters.find(({ id }) => id === route.params.chapterId);
  if (chapter) return <SetUpView chapter={chapter} taskId={route.params.taskId} onLeave={navigation.goBack} />;
  return (
    <Screen header={<Header title={t('setUp.title')} onBack={navigation.goBack} />}>
      <Notice text={t('setUp.gone')} />
    </Screen>
  );
}
