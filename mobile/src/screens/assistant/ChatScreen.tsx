import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConversationView } from '../../components/assistant/ConversationView.tsx';
import { useThreadId } from '../../hooks/assistant/useThreadId.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { styles } from '../../styles/assistant/Chat.styles.ts';
import { layout } from '../../styles/layout.ts';

export function ChatScreen(props: ScreenProps<'Chat'>) {
  const threadId = useThreadId(props);
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {focused && <StatusBar style="light" />}
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, layout.column]}>
        {threadId && <ConversationView key={threadId} threadId={threadId} onBack={props.navigation.goBack} />}
      </KeyboardAvoidingView>
    </View>
  );
}
