import { daysBetween, type Day } from '@cma/core/calendar/day.ts';
import { FORECAST_YEARS, forecastFinish, type Forecast } from '@cma/core/progress/reports.ts';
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

interface Props extends ReturnType<typeof forecastFinish> {
  examDate: Day;
  remainingMinutes: number;
}

export function FinishForecast({ forecast, fortnight, isNew, overDays, examDate, remainingMinutes }: Props) {
  const { t } = useTranslation('reports');
  const left = formatMinutes(remainingMinutes);
  const nameOf = (one: Forecast) =>
    one.kind === 'dated' ? formatDay(one.date, 'full') : t(`forecast.${one.kind}`, { years: FORECAST_YEARS });
  const basis =
    forecast.kind === 'dated'
      ? t(isNew ? 'forecast.newText' : 'forecast.datedText', {
          left,
          count: overDays,
          pace: formatMinutes(forecast.minutesPerDay),
        })
      : t(`forecast.${forecast.kind}Text`, { left });

  return (
    <Card>
      <PairedFigures
        figures={[
          { label: t('forecast.title'), value: nameOf(forecast) },
          { label: t('forecast.exam'), value: formatDay(examDate, 'full') },
        ]}
      />
      {forecast.kind === 'dated' && <Margin daysToSpare={daysBetween(forecast.date, examDate)} />}
      <Txt kind="caption" tone="secondary">
        {basis}
      </Txt>
      {isNew && forecast.kind === 'dated' && (
        <Txt kind="caption" tone="secondary">
          {t('forecast.fortnight', { date: nameOf(fortnight) })}
        </Txt>
      )}
    </Card>
  );
}
