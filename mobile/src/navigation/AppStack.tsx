import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SubscriptionSheet } from '../components/billing/SubscriptionSheet.tsx';
import { useStartingRoutes } from '../hooks/useStartingRoutes.ts';
import { useOfferReason } from '../hooks/useSubscription.ts';
import { ChatScreen } from '../screens/assistant/ChatScreen.tsx';
import { LeaderboardScreen } from '../screens/leaderboard/LeaderboardScreen.tsx';
import { NotesScreen } from '../screens/notes/NotesScreen.tsx';
import { AddSubjectsScreen } from '../screens/plan/AddSubjectsScreen.tsx';
import { ReorderScreen } from '../screens/plan/ReorderScreen.tsx';
import { SubjectChaptersScreen } from '../screens/plan/SubjectChaptersScreen.tsx';
import { AttemptScreen } from '../screens/practice/AttemptScreen.tsx';
import { MockSetUpScreen } from '../screens/practice/MockSetUpScreen.tsx';
import { RetryMistakesScreen } from '../screens/practice/RetryMistakesScreen.tsx';
import { TestSetUpScreen } from '../screens/practice/TestSetUpScreen.tsx';
import { SettingsScreen } from '../screens/settings/SettingsScreen.tsx';
import { TimerScreen } from '../screens/today/TimerScreen.tsx';
import { linking, type AppRoutes } from './routes.ts';
import { containerOptions, screenOptions } from './shared.ts';
import { Tabs } from './Tabs.tsx';

const Stack = createNativeStackNavigator<AppRoutes>();

export function AppStack() {
  const initialState = useStartingRoutes();
  const offerReason = useOfferReason();
  return (
    <NavigationContainer {...containerOptions} linking={linking} initialState={initialState}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="TestSetUp" component={TestSetUpScreen} />
        <Stack.Screen name="MockSetUp" component={MockSetUpScreen} />
        <Stack.Screen name="Notes" component={NotesScreen} />
        <Stack.Screen name="Attempt" component={AttemptScreen} />
        <Stack.Screen name="RetryMistakes" component={RetryMistakesScreen} />
        <Stack.Screen name="Timer" component={TimerScreen} />
        <Stack.Screen name="SubjectChapters" component={SubjectChaptersScreen} />
        <Stack.Screen name="AddSubjects" component={AddSubjectsScreen} />
        <Stack.Screen name="Reorder" component={ReorderScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
      {offerReason && <SubscriptionSheet reason={offerReason} />}
    </NavigationContainer>
  );
}
