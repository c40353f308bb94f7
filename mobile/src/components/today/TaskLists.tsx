import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TodayView } from '../../hooks/today/useTodayScreen.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/today/Today.styles.ts';
import { formatMinutes } from '../../utils/duration.ts';
import { Button } from '../ui/Button.tsx';
import { Heading } from '../ui/Heading.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Notice } from '../ui/Notice.tsx';
import { Txt } from '../ui/Txt.tsx';
import { TaskRow } from './TaskRow.tsx';

const MISSED_AT_FIRST = 4;

function StudyAhead({ view: { next, ahead } }: { view: TodayView }) {
  const { t } = useTranslation(['today', 'common']);
  if (!next) return null;
  const task = {
    title: next.chapterTitle,
    type: t(`common:taskType.${next.type}`),
    minutes: formatMinutes(next.minutes),
  };
  return (
    <View style={styles.ahead}>
      <Button
        kind="outline"
        icon="play-forward-outline"
        label={t('ahead.action')}
        busy={ahead.busy}
        onPress={() => ahead.run(next.id)}
      />
      <Txt kind="caption" tone="secondary" style={layout.centeredText}>
        {t('ahead.next', task)}
      </Txt>
      {ahead.error && <Notice tone="bad" text={ahead.error} />}
    </View>
  );
}

export function PlannedTasks({ view }: { view: TodayView }) {
  const { t } = useTranslation('today');
  return (
    <View testID="planned">
      <Heading>{t('planned')}</Heading>
      {view.planned.map(({ task, breaks, missedOn }) => (
        <Fragment key={task.id}>
          <TaskRow task={task} breaks={breaks?.within} missedOn={missedOn} view={view} />
          {breaks?.after && (
            <View style={[layout.row, layout.hairline, styles.breakSlot]}>
              <Icon name="cafe-outline" tone="secondary" />
              <Txt kind="detail" tone="secondary" style={layout.fill}>
                {t('breakSlot', { minutes: view.breakMin })}
              </Txt>
            </View>
          )}
        </Fragment>
      ))}
      <StudyAhead view={view} />
    </View>
  );
}

export function MissedTasks({ view }: { view: TodayView }) {
  const { t } = useTranslation('today');
  const [limit, setLimit] = useState(MISSED_AT_FIRST);
  return (
    <View testID="missed">
      <View style={layout.tight}>
        <Heading>{t('missed.title')}</Heading>
        <Txt kind="detail" tone="secondary">
          {t('missed.hint')}
        </Txt>
      </View>
      {view.missed.slice(0, limit).map((task) => (
        <TaskRow key={task.id} task={task} view={view} />
      ))}
      {view.missed.length > limit && (
        <Button kind="text" label={t('missed.all', { total: view.missed.length })} onPress={() => setLimit(Infinity)} />
      )}
    </View>
  );
}
