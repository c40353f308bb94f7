import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConversation } from '../../hooks/assistant/useConversation.ts';
import { useDraft } from '../../hooks/assistant/useDraft.ts';
import { styles } from '../../styles/assistant/Chat.styles.ts';
import { layout } from '../../styles/layout.ts';
import { night } from '../../styles/tokens.ts';
import { Icon } from '../ui/Icon.tsx';
import { Tappable } from '../ui/Tappable.tsx';
import { Txt } from '../ui/Txt.tsx';
import { Chip } from './Chip.tsx';
import { MessageBar } from './MessageBar.tsx';
import { SubjectTagSheet } from './SubjectTagSheet.tsx';
import { Transcript } from './Transcript.tsx';

export function ConversationView({ threadId, onBack }: { threadId: string; onBack: () => void }) {
  const { t } = useTranslation(['assistant', 'common']);
  const conversation = useConversation(threadId);
  const form = useDraft(threadId, conversation);
  const [tagging, setTagging] = useState(false);
  const { subject } = form;
  return (
    <>
      <View style={styles.header}>
        <Tappable aria-label={t('common:back')} onPress={onBack} style={layout.centered}>
          <Icon name="arrow-back" size={22} color={night.secondary} />
        </Tappable>
        <Txt kind="cardTitle" role="heading" numberOfLines={1} style={[layout.fill, styles.text]}>
          {conversation.thread?.title ?? t('common:tab.Assistant')}
        </Txt>
        <Chip
          icon={subject ? 'pricetag' : 'pricetag-outline'}
          label={subject?.title ?? t('subject.title')}
          aria-label={subject ? t('subject.change', { title: subject.title }) : t('subject.add')}
          onPress={() => setTagging(true)}
          style={styles.tag}
        />
      </View>
      <Transcript conversation={conversation} mode={form.draft.mode} />
      <MessageBar form={form} online={conversation.online} />
      {tagging && <SubjectTagSheet form={form} onClose={() => setTagging(false)} />}
    </>
  );
}
