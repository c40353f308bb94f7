import { LIMITS } from '@cma/core/limits.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { formatHours } from '../../utils/duration.ts';
import type { Hours } from '../../utils/hoursThatFit.ts';
import { FieldFrame } from '../ui/FieldFrame.tsx';
import { Stepper } from '../ui/Stepper.tsx';
import { SwitchRow } from '../ui/SwitchRow.tsx';
import { DailyHoursField } from './DailyHoursField.tsx';

const { max, step } = LIMITS.dailyHours;
const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

interface Props {
  hours: Hours;
  onChange: (hours: Hours) => void;
}

/** The same hours every day, or each weekday's own. */
export function HoursFields({ hours: { dailyHours, weekHours }, onChange }: Props) {
  const { t } = useTranslation('onboarding');
  const setWeek = (week: number[] | null) => onChange({ dailyHours, weekHours: week });
  const total = weekHours?.reduce((sum, hours) => sum + hours) ?? 0;
  return (
    <View style={layout.stack}>
      {!weekHours && (
        <DailyHoursField value={dailyHours} onChange={(daily) => onChange({ dailyHours: daily, weekHours })} />
      )}
      <SwitchRow
        title={t('schedule.byWeekday')}
        detail={t('schedule.byWeekdayDetail')}
        value={weekHours !== null}
        onChange={(on) => setWeek(on ? WEEKDAYS.map(() => dailyHours) : null)}
      />
      {weekHours && (
        <FieldFrame label={t('schedule.weekTotal', { total: formatHours(total) })}>
          {WEEKDAYS.map((weekday, index) => {
            const [day, hours] = [t(`schedule.weekday.${weekday}`), weekHours[index] ?? 0];
            const by = (change: number) => () =>
              setWeek(weekHours.map((each, at) => (at === index ? each + change : each)));
            return (
              <Stepper
                key={weekday}
                kind="row"
                text={
                  hours > 0 ? t('schedule.hoursOn', { day, hours: formatHours(hours) }) : t('schedule.dayOff', { day })
                }
                less={{
                  label: t('schedule.fewerOn', { day }),
                  onPress: hours > 0 && total > step ? by(-step) : undefined,
                }}
                more={{ label: t('schedule.moreOn', { day }), onPress: hours < max ? by(step) : undefined }}
              />
            );
          })}
        </FieldFrame>
      )}
    </View>
  );
}
