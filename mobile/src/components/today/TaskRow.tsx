import type { Task } from '@cma/core/api/records.ts';
import type { Day } from '@cma/core/calendar/day.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TodayView } from '../../hooks/today/useTodayScreen.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/today/Today.styles.ts';
import { formatDay } from '../../utils/dates.ts';
import { formatMinutes } from '../../utils/duration.ts';
import { Icon } from '../ui/Icon.tsx';
import { Tappable } from '../ui/Tappable.tsx';
import { Txt } from '../ui/Txt.tsx';

interface Props {
  task: Task;
  /** The breaks that fall inside it. */
  breaks?: number;
  /** The day on which its work was missed, if it was. */
  missedOn?: Day;
  view: TodayView;
}

export function TaskRow({ task, breaks = 0, missedOn, view }: Props) {
  const { t } = useTranslation(['today', 'common']);
  const done = task.status === 'done';
  const late = task.date < view.today;
  const facts = [t(`common:taskType.${task.type}`), formatMinutes(task.minutes)];
  const [when, paper] = [late ? task.date : !done && missedOn, view.subjectOf(task)];
  const status = when && t(done ? 'task.doneLate' : 'task.missed', { date: formatDay(when, 'short') });
  const ending = task.leftMinutes > 0 ? t('task.partDone', { left: formatMinutes(task.leftMinutes) }) : t('task.done');
  const pauses = breaks > 0 && t('task.breaks', { count: breaks, minutes: view.breakMin });
  const note = done ? ending : task.origin === 'plan' ? pauses : t(`task.${task.origin}`);
  const name = [task.chapterTitle, ...facts, status].filter(Boolean).join(', ');
  return (
    <View style={[styles.task, layout.hairline]}>
      <Tappable
        role="checkbox"
        aria-checked={done}
        aria-label={name}
        onPress={() => view.toggle(task)}
        style={styles.box}
      >
        <Icon name={done ? 'checkbox' : 'square-outline'} size={26} tone={done ? 'main' : 'faint'} />
      </Tappable>
      <Tappable onPress={() => view.open(task)} style={styles.opener}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <Txt kind="row" style={done && styles.struck}>
              {task.chapterTitle}
            </Txt>
            <Txt kind="detail" tone="secondary">
              {[...facts, !late && note].filter(Boolean).join(' · ')}
            </Txt>
            {paper && (
              <Txt kind="caption" tone="secondary" numberOfLines={1}>
                {paper.paper ? t('task.paper', paper) : paper.title}
              </Txt>
            )}
            {status && (
              <Txt kind="detail" tone={done ? 'good' : 'bad'}>
                {status}
              </Txt>
            )}
          </View>
          <Icon name={task.type === 'practice' ? 'chevron-forward' : 'timer-outline'} tone="faint" />
        </View>
      </Tappable>
    </View>
  );
}
