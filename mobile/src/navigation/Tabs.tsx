import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon.tsx';
import { PracticeScreen } from '../screens/practice/PracticeScreen.tsx';
import { AssistantScreen } from '../screens/assistant/AssistantScreen.tsx';
import { PlanScreen } from '../screens/plan/PlanScreen.tsx';
import { ReportsScreen } from '../screens/reports/ReportsScreen.tsx';
import { TodayScreen } from '../screens/today/TodayScreen.tsx';
import { layout } from '../styles/layout.ts';
import { color, ink, size, typeScale } from '../styles/tokens.ts';
import type { TabRoutes } from './routes.ts';
import { screenOptions } from './shared.ts';
import { TAB_ICONS } from './tabIcons.ts';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        ...screenOptions,
        title: t(`tab.${route.name}`),
        tabBarAccessibilityLabel: t(`tab.${route.name}`),
        tabBarIcon: ({ focused }) => <Icon name={TAB_ICONS[route.name]} size={22} tone={focused ? 'main' : 'faint'} />,
        tabBarActiveTintColor: color.action,
        tabBarInactiveTintColor: ink.faint,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typeScale.tab,
        tabBarStyle: [layout.column, { height: size.tabBar + bottom }],
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Practice" component={PracticeScreen} />
      <Tab.Screen name="Assistant" component={AssistantScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
    </Tab.Navigator>
  );
}
