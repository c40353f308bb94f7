import type { IconName } from '../components/ui/Icon.tsx';
import type { TabRoutes } from './routes.ts';

export const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'today-outline',
  Plan: 'calendar-outline',
  Practice: 'school-outline',
  Assistant: 'chatbubbles-outline',
  Reports: 'stats-chart-outline',
};
