import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TodayView } from '../../hooks/today/useTodayScreen.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/today/Today.styles.ts';
import { formatDay } from '../../utils/dates.ts';
import { formatMinutes } from '../../utils/duration.ts';
import { Badge } from '../ui/Badge.tsx';
import { Card } from '../ui/Card.tsx';
import { ProgressBar } from '../ui/ProgressBar.tsx';
import { Txt } from '../ui/Txt.tsx';

export function DaySummary({ view }: { view: TodayView }) {
  const { t } = useTranslation('today');
  const { today, daysToExam, streak, minutesDone, minutesPlanned, situation } = view;
  const planned = formatMinutes(minutesPlanned);
  return (
    <Card>
      <View style={layout.tight}>
        <Txt kind="cardTitle" role="heading" aria-level={2}>
          {formatDay(today, 'weekday')}
        </Txt>
        <View style={layout.spread}>
          <Badge icon="flame-outline" tone={streak ? 'warning' : 'secondary'} label={t('streak', { days: streak })} />
          {daysToExam > 0 && (
            <Txt kind="detail" tone="secondary">
              {t('daysToExam', { count: daysToExam })}
            </Txt>
          )}
        </View>
      </View>
      {minutesPlanned > 0 && (
        <>
          <View accessible testID="hours" style={[layout.wrap, styles.figures]}>
            <Txt kind="headline">{formatMinutes(minutesDone)} </Txt>
            <Txt tone="secondary">{t('ofPlanned', { planned })}</Txt>
          </View>
          <ProgressBar label={t('progress')} value={minutesDone} max={minutesPlanned} height={8} />
        </>
      )}
      {situation === 'allDone' && (
        <Txt kind="strong" tone="good" role="status">
          {t('allDone')}
        </Txt>
      )}
    </Card>
  );
}
