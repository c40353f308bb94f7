import type { QuestionSource } from '@cma/core/api/practice.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useAnswerSoFar, type Exchange } from '../../hooks/assistant/useConversation.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { styles } from '../../styles/assistant/Chat.styles.ts';
import { layout } from '../../styles/layout.ts';
import { night } from '../../styles/tokens.ts';
import { FormattedText } from '../ui/FormattedText.tsx';
import { Txt } from '../ui/Txt.tsx';
import { Chip } from './Chip.tsx';
import { Remark } from './Remark.tsx';
import { TopicLinks } from './TopicLinks.tsx';

interface Props {
  exchange: Exchange;
  online: boolean;
  noModel: boolean;
  onRetry: (source?: QuestionSource) => void;
}

export function ExchangeView({ exchange: { id, text, answer, error }, online, noModel, onRetry }: Props) {
  const { t } = useTranslation('assistant');
  const soFar = useAnswerSoFar(id);
  const [wasAwaited] = useState(!answer);
  useAnnouncement(wasAwaited && answer && t('answered'));
  return (
    <View style={layout.stack}>
      <View style={[styles.bubble, styles.own]} testID="message">
        <Txt tone="onAction" selectable>
          {text}
        </Txt>
      </View>
      {!answer && soFar ? (
        <View style={styles.bubble} testID="answer-so-far">
          <FormattedText look="night" text={soFar} />
        </View>
      ) : null}
      <View aria-live="polite">
        {answer !== undefined ? (
          <View style={styles.bubble} testID="answer">
            <FormattedText look="night" text={answer.text} />
          </View>
        ) : error ? (
          <View style={[layout.wrap, styles.failure]}>
            <Remark bad text={error} />
            <Chip icon="refresh" label={t('retry')} disabled={!online} onPress={() => onRetry()} />
            {!noModel && (
              <Chip icon="book-outline" label={t('useNotes')} disabled={!online} onPress={() => onRetry('builtIn')} />
            )}
          </View>
        ) : (
          <View style={[layout.row, styles.bubble, styles.waiting]}>
            <ActivityIndicator color={night.accent} aria-hidden />
            <Remark text={t(soFar ? 'writing' : 'waiting')} />
          </View>
        )}
      </View>
      {answer?.topicId && <TopicLinks topicId={answer.topicId} />}
    </View>
  );
}
