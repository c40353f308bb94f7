import { SignOut } from '../components/account/SignOut.tsx';
import { Loading } from '../components/ui/Loading.tsx';
import { Screen } from '../components/ui/Screen.tsx';
import { useStudyGate } from '../hooks/useStudyGate.ts';
import { AppStack } from './AppStack.tsx';
import { OnboardingStack } from './OnboardingStack.tsx';

export function SignedIn() {
  const { stage, error, retry } = useStudyGate();
  if (stage === 'ready') return <AppStack />;
  if (stage === 'onboarding') return <OnboardingStack />;
  return (
    <Screen footer={error && <SignOut />}>
      <Loading error={error} onRetry={retry} />
    </Screen>
  );
}
