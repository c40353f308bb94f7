import { useTranslation } from 'react-i18next';
import { ChapterLinks } from '../../components/today/ChapterLinks.tsx';
import { TimerActions } from '../../components/today/TimerActions.tsx';
import { TimerFace } from '../../components/today/TimerFace.tsx';
import { Header } from '../../components/ui/Header.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { PageTitle } from '../../components/ui/PageTitle.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useFocusTimer } from '../../hooks/today/useFocusTimer.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { formatMinutes } from '../../utils/duration.ts';

export function TimerScreen({ route, navigation }: ScreenProps<'Timer'>) {
  const { t } = useTranslation(['today', 'common']);
  const view = useFocusTimer(route.params.taskId);
  const header = <Header title={t('timer.title')} onBack={navigation.goBack} />;
  if (!view) {
    return (
      <Screen header={header}>
        <Notice text={t('timer.gone')} />
      </Screen>
    );
  }

  const { task, otherTask } = view;
  return (
    <Screen header={header}>
      <PageTitle
        label={`${t(`common:taskType.${task.type}`)} · ${formatMinutes(task.minutes)}`}
        title={task.chapterTitle}
      >
        <ChapterLinks task={task} />
      </PageTitle>
      {otherTask && <Notice tone="info" text={t('timer.other', { title: otherTask.chapterTitle })} />}
      <TimerFace view={view} />
      <TimerActions view={view} onLeave={navigation.goBack} />
    </Screen>
  );
}
