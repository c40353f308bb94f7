import { FREE_PER_DAY } from '@cma/core/limits.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTier } from '../../hooks/useSubscription.ts';
import { layout } from '../../styles/layout.ts';
import { formatDay, localDay } from '../../utils/dates.ts';
import { Button } from '../ui/Button.tsx';
import { Disc } from '../ui/Disc.tsx';
import { Notice } from '../ui/Notice.tsx';
import { RowText } from '../ui/RowText.tsx';
import { Group } from './Group.tsx';

export function SubscriptionGroup({ online }: { online: boolean }) {
  const { t } = useTranslation(['settings', 'billing']);
  const { entitlement, showPlans, restore } = useTier();
  const { tier, expiresAt } = entitlement;
  const detail = expiresAt
    ? t('subscription.until', { date: formatDay(localDay(new Date(expiresAt)), 'full') })
    : t(`subscription.allows.${tier}`, FREE_PER_DAY);
  return (
    <Group heading={t('subscription.heading')}>
      <View testID="tier" style={layout.row}>
        <Disc
          icon={tier === 'pro' ? 'star' : 'star-outline'}
          size={40}
          tone={tier === 'pro' ? 'accent' : 'secondary'}
        />
        <RowText title={t(`subscription.tier.${tier}`)} detail={detail} />
      </View>
      <Button kind="outline" label={t('subscription.plans')} disabled={!online} onPress={showPlans} />
      <Button
        kind="outline"
        label={t('billing:restore')}
        disabled={!online}
        busy={restore.busy}
        onPress={restore.run}
      />
      {restore.error && <Notice tone="bad" text={t('billing:unchanged', { error: restore.error })} />}
    </Group>
  );
}
