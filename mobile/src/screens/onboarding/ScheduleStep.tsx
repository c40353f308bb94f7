import { ORDER_MODES } from '@cma/core/api/fields.ts';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ExamDateField } from '../../components/onboarding/ExamDateField.tsx';
import { HoursFields } from '../../components/onboarding/HoursFields.tsx';
import { Step } from '../../components/onboarding/Step.tsx';
import { StudiedAlready } from '../../components/onboarding/StudiedAlready.tsx';
import { SubjectsPerDayField } from '../../components/onboarding/SubjectsPerDayField.tsx';
import { Shortfall } from '../../components/plan/Shortfall.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { Tiles } from '../../components/ui/Tiles.tsx';
import { useChosenPapers } from '../../hooks/onboarding/useChosenPapers.ts';
import { useFit } from '../../hooks/onboarding/useFit.ts';
import { useScheduleStep } from '../../hooks/onboarding/useOnboarding.ts';
import { useHoursFields } from '../../hooks/useHoursFields.ts';
import type { StepProps } from '../../navigation/routes.ts';
import { formatDay } from '../../utils/dates.ts';

export function ScheduleStep({ navigation }: StepProps<'Schedule'>) {
  const { t } = useTranslation('onboarding');
  const { control, hasSeveral, dateAtFault, build, busy, error } = useScheduleStep();
  const hoursFields = useHoursFields();
  const papers = useChosenPapers();
  const fit = useFit(papers, hoursFields.hours);
  const fits = fit?.studyEnds
    ? t('schedule.fits', { date: formatDay(fit.studyEnds, 'full') })
    : t('schedule.onlyRevision');
  const verdict =
    fit &&
    (fit.minutes > 0 ? (
      <Shortfall {...fit} onApply={hoursFields.onChange} />
    ) : (
      <Notice tone="info" icon="checkmark-circle-outline" text={fits} />
    ));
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
      error={dateAtFault ? t('schedule.checkDate') : error}
      verdict={verdict}
      action={{ label: t('schedule.build'), onPress: build, busy }}
    >
      <Controller
        control={control}
        name="examDate"
        render={({ field, fieldState }) => (
          <ExamDateField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <HoursFields {...hoursFields} />
      {hasSeveral && (
        <Controller
          control={control}
          name="subjectsPerDay"
          render={({ field }) => <SubjectsPerDayField value={field.value ?? 1} onChange={field.onChange} />}
        />
      )}
      {papers && <StudiedAlready papers={papers} />}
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
