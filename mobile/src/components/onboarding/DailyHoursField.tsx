import { LIMITS } from '@cma/core/limits.ts';
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { color, size } from '../../styles/tokens.ts';
import { FieldFrame } from '../ui/FieldFrame.tsx';
import { Stepper } from '../ui/Stepper.tsx';

const { min, max, step } = LIMITS.dailyHours;

/** The buttons serve keyboards and screen readers, and the slider serves thumbs. */
export function DailyHoursField({ value, onChange }: { value: number; onChange: (hours: number) => void }) {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <FieldFrame label={t('schedule.dailyHours')}>
      <Stepper
        text={t('common:hours', { count: value })}
        less={{ label: t('schedule.fewerHours'), onPress: value > min ? () => onChange(value - step) : undefined }}
        more={{ label: t('schedule.moreHours'), onPress: value < max ? () => onChange(value + step) : undefined }}
      />
      <View aria-hidden>
        <Slider
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          onValueChange={onChange}
          minimumTrackTintColor={color.action}
          maximumTrackTintColor={color.outline}
          thumbTintColor={color.action}
          style={{ height: size.target }}
        />
      </View>
    </FieldFrame>
  );
}
