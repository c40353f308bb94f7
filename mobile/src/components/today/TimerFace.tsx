import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FocusTimerView } from '../../hooks/today/useFocusTimer.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/today/Today.styles.ts';
import { formatSeconds } from '../../utils/dates.ts';
import { Ring } from '../ui/Ring.tsx';
import { Txt } from '../ui/Txt.tsx';

export function TimerFace({
  view: { wholeMinutes: taskMinutes, reading, secondsLeft, breaks },
}: {
  view: FocusTimerView;
}) {
  const { t } = useTranslation('today');
  const [seconds, wholeMinutes] =
    reading?.phase === 'onBreak' ? [reading.breakSecondsLeft, reading.breakMin] : [secondsLeft, taskMinutes];

  function hint() {
    if (!reading) return t('timer.hint.ready', { every: breaks.breakEveryMin, minutes: breaks.breakMin });
    const { phase, secondsToBreak } = reading;
    if (phase !== 'running') return t(`timer.hint.${phase}`);
    if (secondsToBreak === null) return t('timer.hint.lastBlock');
    return t('timer.hint.running', { minutes: Math.ceil(secondsToBreak / 60) });
  }

  return (
    <View style={[styles.grow, layout.centered, layout.sections]}>
      <Ring share={seconds / (wholeMinutes * 60)} size={260}>
        <Txt kind="hero" role="timer" maxFontSizeMultiplier={1.25} numberOfLines={1} adjustsFontSizeToFit>
          {formatSeconds(seconds)}
        </Txt>
      </Ring>
      <View style={layout.tight}>
        <Txt kind="emptyTitle" style={layout.centeredText}>
          {t(`timer.phase.${reading?.phase ?? 'ready'}`)}
        </Txt>
        <Txt tone="secondary" style={layout.centeredText}>
          {hint()}
        </Txt>
      </View>
    </View>
  );
}
