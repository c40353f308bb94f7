import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { color } from '../../styles/tokens.ts';
import { styles } from '../../styles/ui/EmptyState.styles.ts';
import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';

/** Stands where something is awaited: a spinner, or why it did not come and a way to try again. */
export function Loading({ error, onRetry }: { error?: string | null; onRetry?: () => void }) {
  const { t } = useTranslation();
  if (error) {
    return (
      <EmptyState icon="cloud-offline-outline" title={t('couldNotLoad')} text={error}>
        {onRetry && <Button kind="outline" label={t('tryAgain')} onPress={onRetry} />}
      </EmptyState>
    );
  }
  return (
    <View style={styles.state}>
      <ActivityIndicator color={color.action} aria-label={t('loading')} />
    </View>
  );
}
