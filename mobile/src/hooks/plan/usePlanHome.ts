import type { OrderMode } from '@cma/core/api/fields.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../store/toast.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useAction } from '../useAction.ts';
import { useOnline } from '../useOnline.ts';

export function usePlanHome() {
  const { t } = useTranslation('plan');
  const { syllabus } = useAccount();
  const [view, setView] = useState<'days' | 'subjects'>('days');
  const regenerate = useAction(() => syllabus.regenerate().then(() => toast.show(t('regenerated'))));
  return { view, setView, regenerate, online: useOnline() };
}

export function useOrderPreset() {
  const { settings } = useAccount();
  const { run, error } = useAction((orderMode: OrderMode) => settings.change({ orderMode }));
  return { orderMode: useSnapshot().user.orderMode, choose: run, error };
}
