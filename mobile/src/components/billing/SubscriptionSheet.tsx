import { FREE_PER_DAY } from '@cma/core/limits.ts';
import { useTranslation } from 'react-i18next';
import { useSubscription } from '../../hooks/useSubscription.ts';
import type { OfferReason } from '../../store/subscription.ts';
import { Button } from '../ui/Button.tsx';
import { Loading } from '../ui/Loading.tsx';
import { Notice } from '../ui/Notice.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { Tiles } from '../ui/Tiles.tsx';
import { Txt } from '../ui/Txt.tsx';

export function SubscriptionSheet({ reason }: { reason: OfferReason }) {
  const { t } = useTranslation('billing');
  const { plans, planId, setPlanId, purchase, restore, close } = useSubscription();
  const error = purchase.error ?? restore.error;
  return (
    <Sheet title={t('title')} onClose={close}>
      <Txt tone="secondary">{`${t(`reason.${reason}`, FREE_PER_DAY)} ${t('benefit')}`}</Txt>
      {!plans.data && <Loading error={plans.error} onRetry={plans.retry} />}
      {plans.data?.length === 0 && <Notice text={t('notOnSale')} />}
      {plans.data && plans.data.length > 0 && (
        <>
          <Tiles
            label={t('plans')}
            choices={plans.data.map(({ id, days }) => ({
              value: id,
              title: t(`plan.${id}`),
              detail: t('planDetail', { days }),
            }))}
            value={planId}
            onChange={setPlanId}
          />
          <Notice tone="info" text={t('noCharge')} />
          {error && <Notice tone="bad" text={t('unchanged', { error })} />}
          <Button label={t('buy')} busy={purchase.busy} onPress={purchase.run} />
          <Button kind="outline" label={t('restore')} busy={restore.busy} onPress={restore.run} />
        </>
      )}
    </Sheet>
  );
}
