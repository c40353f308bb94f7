import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Exchange } from '../../hooks/assistant/useConversation.ts';
import { styles } from '../../styles/assistant/Chat.styles.ts';
import { layout } from '../../styles/layout.ts';
import { night } from '../../styles/tokens.ts';
import { FormattedText } from '../ui/FormattedText.tsx';
import { Txt } from '../ui/Txt.tsx';
import { Chip } from './Chip.tsx';
import { Remark } from './Remark.tsx';

interface Props {
  exchange: Exchange;
  online: boolean;
  onRetry: () => void;
}

export function ExchangeView({ exchange: { text, answer, error }, online, onRetry }: Props) {
  const { t } = useTranslation('assistant');
  return (
    <View style={layout.stack}>
      <View style={[styles.bubble, styles.own]} testID="message">
        <Txt tone="onAction" selectable>
          {text}
        </Txt>
      </View>
      <View aria-live="polite">
        {answer !== undefined ? (
          <View style={styles.bubble} testID="answer">
            <FormattedText look="night" text={answer} />
          </View>
        ) : error ? (
          <View style={[layout.wrap, styles.failure]}>
            <Remark bad text={error} />
            <Chip icon="refresh" label={t('retry')} disabled={!online} onPress={onRetry} />
          </View>
        ) : (
          <View style={[layout.row, styles.bubble, styles.waiting]}>
            <ActivityIndicator color={night.accent} aria-hidden />
            <Remark text={t('waiting')} />
          </View>
        )}
      </View>
    </View>
  );
}
