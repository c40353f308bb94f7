import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FocusTimerView } from '../../hooks/today/useFocusTimer.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/today/Today.styles.ts';
import { Button, type ButtonProps } from '../ui/Button.tsx';
import { PartDoneDialog } from './PartDoneDialog.tsx';

export function TimerActions({ view, onLeave }: { view: FocusTimerView; onLeave: () => void }) {
  const { t } = useTranslation('today');
  const { task, reading } = view;
  const [stating, setStating] = useState(false);
  const thenLeave = (action: () => unknown) => () => {
    action();
    onLeave();
  };
  const markDone = { label: t('timer.markDone'), onPress: thenLeave(view.markDone) };
  const stop = { label: t('timer.stop'), onPress: thenLeave(view.stop) };
  const resume = { label: t('timer.resume'), onPress: view.resume };
  const finishing = task.status === 'done' && task.leftMinutes === 0 ? [] : [markDone];

  /** The main action comes first. */
  const actions: Record<NonNullable<typeof reading>['phase'] | 'ready', ButtonProps[]> = {
    ready: [{ label: t('timer.start'), icon: 'play', onPress: view.start }, ...finishing],
    running: [{ label: t('timer.pause'), icon: 'pause', onPress: view.pause }, stop, ...finishing],
    paused: [{ ...resume, icon: 'play' }, stop, ...finishing],
    breakDue: [
      { label: t('timer.takeBreak', { minutes: reading?.breakMin }), icon: 'cafe-outline', onPress: view.takeBreak },
      { ...resume, label: t('timer.skipBreak') },
      stop,
    ],
    onBreak: [{ ...resume, label: t('timer.endBreak') }, stop, ...finishing],
    breakOver: [{ ...resume, icon: 'play' }, stop, ...finishing],
    finished: [...finishing, { ...stop, label: t(finishing.length ? 'timer.notYet' : 'timer.close') }],
  };
  const [main, ...others] = actions[reading?.phase ?? 'ready'];

  return (
    <View style={layout.stack}>
      {main && <Button {...main} />}
      <View style={styles.actions}>
        {others.map((action) => (
          <View key={action.label} style={styles.action}>
            <Button kind="outline" {...action} />
          </View>
        ))}
      </View>
      {finishing.length > 0 && reading?.phase !== 'finished' && (
        <Button kind="outline" label={t('part.action')} onPress={() => setStating(true)} />
      )}
      {stating && (
        <PartDoneDialog
          whole={view.wholeMinutes}
          timed={Math.max(view.timedMinutes(), task.status === 'done' ? task.minutes : 0)}
          onCancel={() => setStating(false)}
          onConfirm={(minutes) => {
            setStating(false);
            view.markDone(minutes);
            onLeave();
          }}
        />
      )}
    </View>
  );
}
