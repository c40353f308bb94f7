import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveTimer } from '../../hooks/today/useActiveTimer.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/today/Today.styles.ts';
import { formatSeconds } from '../../utils/dates.ts';
import { Tappable } from '../ui/Tappable.tsx';
import { Txt } from '../ui/Txt.tsx';

/** The way back to the timer, while there is one. */
export function RunningTimer() {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const active = useActiveTimer();
  if (!active) return null;
  const { task, phase, secondsLeft, breakSecondsLeft } = active;
  return (
    <Tappable onPress={() => navigation.navigate('Timer', { taskId: task.id })} style={styles.timer}>
      <View style={layout.spread}>
        <View style={layout.shrink}>
          <Txt kind="capital" tone="onAction">
            {t(`timer.phase.${phase}`)}
          </Txt>
          <Txt kind="row" tone="onAction" numberOfLines={2}>
            {task.chapterTitle}
          </Txt>
        </View>
        <Txt kind="figure" tone="onAction">
          {formatSeconds(phase === 'onBreak' ? breakSecondsLeft : secondsLeft)}
        </Txt>
      </View>
    </Tappable>
  );
}
