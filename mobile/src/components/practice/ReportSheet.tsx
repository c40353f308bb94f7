import { REPORT_REASONS } from '@cma/core/api/practice.ts';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReportForm } from '../../hooks/practice/useReportForm.ts';
import { Button } from '../ui/Button.tsx';
import { CheckRow } from '../ui/CheckRow.tsx';
import { FieldFrame } from '../ui/FieldFrame.tsx';
import { FormField } from '../ui/FormField.tsx';
import { Notice } from '../ui/Notice.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { Txt } from '../ui/Txt.tsx';

interface Props {
  attemptId: string;
  questionId: string;
  onClose: () => void;
}

export function ReportSheet({ attemptId, questionId, onClose }: Props) {
  const { t } = useTranslation('review');
  const { control, send, busy, error, edited } = useReportForm(attemptId, questionId, onClose);
  return (
    <Sheet title={t('report.action')} onClose={onClose} edited={edited}>
      <Txt tone="secondary">{t('report.text')}</Txt>
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <FieldFrame label={t('report.reasonLabel')} error={fieldState.error?.message}>
            <View role="radiogroup" aria-label={t('report.reasonLabel')}>
              {REPORT_REASONS.map((reason) => (
                <CheckRow
                  key={reason}
                  role="radio"
                  title={t(`report.reason.${reason}`)}
                  checked={field.value === reason}
                  onPress={() => field.onChange(reason)}
                />
              ))}
            </View>
          </FieldFrame>
        )}
      />
      <FormField control={control} name="detail" label={t('report.detail')} multiline />
      {error && <Notice tone="bad" text={error} />}
      <Button label={t('report.send')} busy={busy} onPress={send} />
    </Sheet>
  );
}
