import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '../../utils/duration.ts';
import { Dialog } from '../ui/Dialog.tsx';
import { Stepper } from '../ui/Stepper.tsx';

const STEP = 5;

interface Props {
  whole: number;
  timed: number;
  onConfirm: (minutes: number) => void;
  onCancel: () => void;
}

/** Asks how much of a task was done. It starts at the timed minutes, or at half. */
export function PartDoneDialog({ whole, timed, onConfirm, onCancel }: Props) {
  const { t } = useTranslation(['today', 'common']);
  const held = (wanted: number) => Math.max(1, Math.min(whole, wanted));
  const [minutes, setMinutes] = useState(held(timed || Math.round(whole / 2 / STEP) * STEP));
  const moveTo = (steps: number) => (held(steps * STEP) === minutes ? undefined : () => setMinutes(held(steps * STEP)));
  return (
    <Dialog
      icon="contrast-outline"
      tone="info"
      title={t('part.title')}
      text={t('part.text', { whole: formatMinutes(whole) })}
      cancel={{ label: t('common:cancel'), onPress: onCancel }}
      confirm={{ label: t('part.confirm', { part: formatMinutes(minutes) }), onPress: () => onConfirm(minutes) }}
    >
      <Stepper
        text={formatMinutes(minutes)}
        less={{ label: t('part.less'), onPress: moveTo(Math.ceil(minutes / STEP) - 1) }}
        more={{ label: t('part.more'), onPress: moveTo(Math.floor(minutes / STEP) + 1) }}
      />
    </Dialog>
  );
}
