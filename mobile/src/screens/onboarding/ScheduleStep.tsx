import { ORDER_MODES } from '@cma/core/api/fields.ts';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DailyHoursField } from '../../components/onboarding/DailyHoursField.tsx';
import { ExamDateField } from '../../components/onboarding/ExamDateField.tsx';
import { Step } from '../../components/onboarding/Step.tsx';
import { Tiles } from '../../components/ui/Tiles.tsx';
import { useScheduleStep } from '../../hooks/onboarding/useOnboarding.ts';
import type { StepProps } from '../../navigation/routes.ts';

export function ScheduleStep({ navigation }: StepProps<'Schedule'>) {
  const { t } = useTranslation('onboarding');
  const { control, build, busy, error } = useScheduleStep();
  const orders = ORDER_MODES.map((value) => ({
    value,
    title: t(`schedule.orderMode.${value}`),
    detail: t(`schedule.orderDetail.${value}`),
  }));
  return (
    <Step
      step={3}
      title={t('schedule.title')}
      onBack={navigation.goBack}
      error={error}
      action={{ label: t('schedule.build'), onPress: build, busy }}
    >
      <Controller
        control={control}
        name="examDate"
        render={({ field, fieldState }) => (
          <ExamDateField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="dailyHours"
        render={({ field }) => <DailyHoursField value={Number(field.value)} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="orderMode"
        render={({ field }) => (
          <Tiles label={t('schedule.order')} choices={orders} value={field.value} onChange={field.onChange} />
        )}
      />
    </Step>
  );
}
