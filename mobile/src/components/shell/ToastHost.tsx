import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { useToast } from '../../hooks/useToast.ts';
import { styles } from '../../styles/shell/Toast.styles.ts';
import { Txt } from '../ui/Txt.tsx';

export function ToastHost() {
  const text = useToast();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(text);
  return (
    <View role="status" aria-live="polite" style={[styles.host, { marginBottom: bottom }]}>
      {text && (
        <View style={styles.toast}>
          <Txt kind="strong" tone="onAction">
            {text}
          </Txt>
        </View>
      )}
    </View>
  );
}
