import { daysBetween, type Day } from '@cma/core/calendar/day.ts';
import { FORECAST_YEARS, type Forecast } from '@cma/core/progress/reports.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { formatDay } from '../../utils/dates.ts';
import { formatMinutes } from '../../utils/duration.ts';
import { Badge } from '../ui/Badge.tsx';
import { Card } from '../ui/Card.tsx';
import { Txt } from '../ui/Txt.tsx';
import { PairedFigures } from './PairedFigures.tsx';

function Margin({ daysToSpare }: { daysToSpare: number }) {
  const { t } = useTranslation('reports');
  const inTime = daysToSpare > 0;
  return (
    <View style={layout.wrap}>
      <Badge
        tone={inTime ? 'good' : 'bad'}
        icon={inTime ? 'checkmark-circle-outline' : 'warning-outline'}
        label={t(daysToSpare < 0 ? 'forecast.after' : 'forecast.before', { count: Math.abs(daysToSpare) })}
      />
    </View>
  );
}

interface Props {
  forecast: Forecast;
  examDate: Day;
  remainingMinutes: number;
}

export function FinishForecast({ forecast, examDate, remainingMinutes }: Props) {
  const { t } = useTranslation('reports');
  const left = formatMinutes(remainingMinutes);
  const [finish, basis] =
    forecast.kind === 'dated'
      ? [
          formatDay(forecast.date, 'full'),
          t('forecast.datedText', { left, pace: formatMinutes(forecast.minutesPerDay) }),
        ]
      : [t(`forecast.${forecast.kind}`, { years: FORECAST_YEARS }), t(`forecast.${forecast.kind}Text`, { left })];

  return (
    <Card>
      <PairedFigures
        figures={[
          { label: t('forecast.title'), value: finish },
          { label: t('forecast.exam'), value: formatDay(examDate, 'full') },
        ]}
      />
      {forecast.kind === 'dated' && <Margin daysToSpare={daysBetween(forecast.date, examDate)} />}
      <Txt kind="caption" tone="secondary">
        {basis}
      </Txt>
    </Card>
  );
}
