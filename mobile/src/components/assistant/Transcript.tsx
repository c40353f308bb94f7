import type { ChatMode } from '@cma/core/api/assistant.ts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { Conversation } from '../../hooks/assistant/useConversation.ts';
import { styles } from '../../styles/assistant/Chat.styles.ts';
import { layout } from '../../styles/layout.ts';
import { night, space } from '../../styles/tokens.ts';
import { Icon } from '../ui/Icon.tsx';
import { Txt } from '../ui/Txt.tsx';
import { Chip } from './Chip.tsx';
import { ExchangeView } from './ExchangeView.tsx';
import { Remark } from './Remark.tsx';

export function Transcript({ conversation, mode }: { conversation: Conversation; mode: ChatMode }) {
  const { t } = useTranslation(['assistant', 'common']);
  const { exchanges, loaded, error, noModel, online, reload, retry } = conversation;
  const scroll = useRef<ScrollView>(null);
  const latest = exchanges.at(-1);
  // A long answer is read from its start, so the view goes to the top of the latest exchange and not to the end.
  const showFrom = (y: number) => scroll.current?.scrollTo({ y: y - space.sm, animated: false });
  return (
    <>
      {noModel && (
        <View style={styles.notice}>
          <Remark icon="information-circle-outline" text={t('noModel')} />
        </View>
      )}
      <ScrollView
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.transcript}
      >
        {!loaded && (
          <View style={styles.middle}>
            {error ? (
              <Remark bad text={error} />
            ) : (
              <ActivityIndicator color={night.accent} aria-label={t('common:loading')} />
            )}
            {error && <Chip icon="refresh" label={t('common:tryAgain')} onPress={reload} />}
          </View>
        )}
        {loaded && !latest && (
          <View style={styles.middle}>
            <Icon name="sparkles-outline" size={32} color={night.accent} />
            <Txt kind="stem" style={[layout.centeredText, styles.text]}>
              {t(`hint.${mode}`)}
            </Txt>
            <Txt kind="caption" style={[layout.centeredText, styles.quiet]}>
              {t('caution')}
            </Txt>
          </View>
        )}
        {exchanges.map((exchange) => (
          <View key={exchange.id} onLayout={({ nativeEvent }) => exchange === latest && showFrom(nativeEvent.layout.y)}>
            <ExchangeView
              exchange={exchange}
              online={online}
              noModel={noModel}
              onRetry={(source) => retry(exchange, source)}
            />
          </View>
        ))}
      </ScrollView>
    </>
  );
}
