import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabRoutes } from '../../navigation/routes.ts';
import { TAB_ICONS } from '../../navigation/tabIcons.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { Header } from '../ui/Header.tsx';
import { IconButton } from '../ui/IconButton.tsx';

export function TabHeader({ tab, children }: { tab: keyof TabRoutes; children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Header icon={TAB_ICONS[tab]} title={t(`tab.${tab}`)}>
      {children}
      <IconButton icon="trophy-outline" label={t('leaderboard')} onPress={() => navigation.navigate('Leaderboard')} />
      <IconButton icon="settings-outline" label={t('settings')} onPress={() => navigation.navigate('Settings')} />
    </Header>
  );
}
