import { useTranslation } from 'react-i18next';
import { useVisibility } from '../../hooks/settings/useSettings.ts';
import { Notice } from '../ui/Notice.tsx';
import { SwitchRow } from '../ui/SwitchRow.tsx';
import { Group } from './Group.tsx';

export function VisibilityGroup({ online }: { online: boolean }) {
  const { t } = useTranslation(['settings', 'common']);
  const { visible, change } = useVisibility();
  return (
    <Group heading={t('common:leaderboard')}>
      <SwitchRow
        title={t('board.title')}
        detail={t('board.detail')}
        value={visible}
        disabled={!online}
        onChange={change.run}
      />
      {change.error && <Notice tone="bad" text={change.error} />}
    </Group>
  );
}
