import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FormProvider } from 'react-hook-form';
import { useOnboardingForm } from '../hooks/onboarding/useOnboarding.ts';
import { ProfileStep } from '../screens/onboarding/ProfileStep.tsx';
import { ScheduleStep } from '../screens/onboarding/ScheduleStep.tsx';
import { SubjectsStep } from '../screens/onboarding/SubjectsStep.tsx';
import type { OnboardingRoutes } from './routes.ts';
import { containerOptions, screenOptions } from './shared.ts';

const Stack = createNativeStackNavigator<OnboardingRoutes>();

export function OnboardingStack() {
  const form = useOnboardingForm();
  return (
    <FormProvider {...form}>
      <NavigationContainer {...containerOptions}>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="Profile" component={ProfileStep} />
          <Stack.Screen name="Subjects" component={SubjectsStep} />
          <Stack.Screen name="Schedule" component={ScheduleStep} />
        </Stack.Navigator>
      </NavigationContainer>
    </FormProvider>
  );
}
