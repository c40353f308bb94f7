import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/shell/ToastHost.tsx';
import { TapShield } from './components/ui/TapShield.tsx';
import { AccountContext } from './hooks/useAccount.ts';
import { useLaunch } from './hooks/useLaunch.ts';
import { i18n } from './locales/i18n.ts';
import { SignedIn } from './navigation/SignedIn.tsx';
import { WelcomeScreen } from './screens/account/WelcomeScreen.tsx';

export function App() {
  const session = useLaunch();
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        {session?.status === 'signedOut' && <WelcomeScreen farewell={session.farewell} />}
        {session?.status === 'signedIn' && (
          <AccountContext value={session.account}>
            <SignedIn />
          </AccountContext>
        )}
        <ToastHost />
        <TapShield />
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
