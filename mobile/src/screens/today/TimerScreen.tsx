import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TimerActions } from '../../components/today/TimerActions.tsx';
import { TimerFace } from '../../components/today/TimerFace.tsx';
import { Header } from '../../components/ui/Header.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { Txt } from '../../components/ui/Txt.tsx';
import { useFocusTimer } from '../../hooks/today/useFocusTimer.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { layout } from '../../styles/layout.ts';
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
      <View style={layout.tight}>
        <Txt kind="capital" tone="secondary">
          {t(`common:taskType.${task.type}`)} · {formatMinutes(task.minutes)}
        </Txt>
        <Txt kind="title" role="heading" aria-level={2}>
          {task.chapterTitle}
        </Txt>
      </View>
      {otherTask && <Notice tone="info" text={t('timer.other', { title: otherTask.chapterTitle })} />}
      <TimerFace view={view} />
      <TimerActions view={view} onLeave={navigation.goBack} />
    </Screen>
  );
}
