import type { Task } from '@cma/core/api/records.ts';
import { addDays, daysBetween, type Day } from '@cma/core/calendar/day.ts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { usePlannedDays, type PlannedDay } from '../../hooks/plan/usePlannedDays.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/plan/Plan.styles.ts';
import { color, subjectColor } from '../../styles/tokens.ts';
import { formatDay } from '../../utils/dates.ts';
import { formatMinutes } from '../../utils/duration.ts';
import { Badge } from '../ui/Badge.tsx';
import { Button } from '../ui/Button.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';
import { Heading } from '../ui/Heading.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Pills } from '../ui/Pills.tsx';
import { RowText } from '../ui/RowText.tsx';
import { Txt } from '../ui/Txt.tsx';

export function DayList({ top }: { top: ReactElement }) {
  const { t } = useTranslation(['plan', 'common']);
  const navigation = useAppNavigation();
  const { days, months, month, setMonth, today, examDate, examPassed, subjectOf } = usePlannedDays();

  function taskRow(task: Task) {
    const subject = subjectOf(task);
    const detail = t('days.task', { type: t(`common:taskType.${task.type}`), minutes: formatMinutes(task.minutes) });
    return (
      <View key={task.id} style={[layout.row, layout.hairline, styles.task]}>
        <View style={[styles.dot, { backgroundColor: subject ? subjectColor(subject.position) : color.track }]} />
        <RowText title={task.chapterTitle} detail={subject ? `${detail} · ${subject.title}` : detail} />
        {task.status === 'done' && <Badge tone="good" icon="checkmark" label={t('days.done')} />}
      </View>
    );
  }

  function freeRow(first: Day, end: Day) {
    const span = {
      count: daysBetween(first, end),
      first: formatDay(first, 'short'),
      last: formatDay(addDays(end, -1), 'short'),
    };
    return (
      <View style={[layout.row, styles.day]}>
        <Icon name="sunny-outline" size={18} tone="secondary" />
        <Txt kind="detail" tone="secondary" style={layout.fill}>
          {t('days.free', { ...span, day: formatDay(first, 'weekday') })}
        </Txt>
      </View>
    );
  }

  function dayRow({ date, tasks }: PlannedDay, last: boolean) {
    const name = formatDay(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'full');
    return (
      <View testID="planned-day" style={styles.day}>
        <View style={layout.spread}>
          <Heading>{date === today ? t('days.today', { date: name }) : name}</Heading>
          {tasks.length > 0 && (
            <Txt kind="counter" tone="secondary">
              {formatMinutes(tasks.reduce((sum, { minutes }) => sum + minutes, 0))}
            </Txt>
          )}
        </View>
        {tasks.map(taskRow)}
        {date === examDate && (
          <View style={[layout.row, styles.exam]}>
            <Icon name="flag-outline" tone="accent" />
            <Txt kind="cardTitle" tone="accent">
              {t('days.exam')}
            </Txt>
          </View>
        )}
        {date === examDate && !last && (
          <Txt kind="detail" tone="bad" style={styles.afterExam}>
            {t('days.afterExam')}
          </Txt>
        )}
      </View>
    );
  }

  const empty = examPassed ? (
    <EmptyState icon="flag-outline" title={t('days.passed')} text={t('days.passedText')}>
      <Button label={t('days.openSettings')} onPress={() => navigation.navigate('Settings')} />
    </EmptyState>
  ) : (
    <EmptyState icon="calendar-outline" title={t('days.none')} text={t('days.noneText')}>
      <Button label={t('subjects.add')} onPress={() => navigation.navigate('AddSubjects')} />
    </EmptyState>
  );

  return (
    <FlatList
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={({ item, index }) => (
        <>
          {item.freeFrom && freeRow(item.freeFrom, item.date)}
          {dayRow(item, index === days.length - 1)}
        </>
      )}
      contentContainerStyle={layout.page}
      ListHeaderComponent={
        <>
          {top}
          {months.length > 1 && (
            <ScrollView horizontal showsHorizontalScrollIndicator={false}>
              <Pills
                label={t('days.month')}
                choices={months.map((value) => ({ value, label: formatDay(value, 'month') }))}
                value={month}
                onChange={setMonth}
              />
            </ScrollView>
          )}
        </>
      }
      ListEmptyComponent={empty}
    />
  );
}
