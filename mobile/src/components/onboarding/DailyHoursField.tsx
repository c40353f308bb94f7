import { LIMITS } from '@cma/core/limits.ts';
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { color, size } from '../../styles/tokens.ts';
import { FieldFrame } from '../ui/FieldFrame.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { Txt } from '../ui/Txt.tsx';

const { min, max, step } = LIMITS.dailyHours;

/** The buttons serve keyboards and screen readers, and the slider serves thumbs. */
export function DailyHoursField({ value, onChange }: { value: number; onChange: (hours: number) => void }) {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <FieldFrame label={t('schedule.dailyHours')}>
      <View style={layout.row}>
        <IconButton
          ringed
          repeats
          icon="remove"
          label={t('schedule.fewerHours')}
          disabled={value <= min}
          onPress={() => onChange(value - step)}
        />
        <Txt kind="figure" aria-live="polite" style={[layout.fill, layout.centeredText]}>
          {t('common:hours', { count: value })}
        </Txt>
        <IconButton
          ringed
          repeats
          icon="add"
          label={t('schedule.moreHours')}
          disabled={value >= max}
          onPress={() => onChange(value + step)}
        />
      </View>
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
