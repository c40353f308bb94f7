import type { StudyWeek } from '@cma/core/progress/reports.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { formatDay } from '../../utils/dates.ts';
import { formatMinutes } from '../../utils/duration.ts';
import { Heading } from '../ui/Heading.tsx';
import { Txt } from '../ui/Txt.tsx';
import { ChartPanel } from './ChartPanel.tsx';
import { PairedFigures } from './PairedFigures.tsx';

export function WeeklyHours({ weeks }: { weeks: StudyWeek[] }) {
  const { t } = useTranslation('reports');
  const points = weeks.map(({ monday, minutes }) => ({
    label: formatDay(monday, 'short'),
    value: minutes / 60,
    time: formatMinutes(minutes),
  }));
  const inWords = points.map(({ label, time }) => t('weeks.week', { date: label, time })).join('. ');
  const latest = points
    .slice(-2)
    .map(({ time }, index) => ({ label: t(index === 0 ? 'weeks.last' : 'weeks.this'), value: time }));

  return (
    <View style={layout.stack}>
      <Heading>{t('weeks.title')}</Heading>
      {weeks.some(({ minutes }) => minutes > 0) ? (
        <>
          <ChartPanel height={180}>
            {({ TrendLine }, size) => (
              // A top of at least 4 keeps the axis in whole hours.
              <TrendLine
                {...size}
                leastTop={4}
                data={points}
                accessibilityLabel={t('weeks.chart', { weeks: inWords })}
              />
            )}
          </ChartPanel>
          <PairedFigures figures={latest} />
        </>
      ) : (
        <Txt tone="secondary">{t('weeks.none')}</Txt>
      )}
    </View>
  );
}
