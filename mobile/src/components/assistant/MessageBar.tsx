import { CHAT_MODES } from '@cma/core/api/assistant.ts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, useWindowDimensions, View } from 'react-native';
import type { DraftForm } from '../../hooks/assistant/useDraft.ts';
import { styles } from '../../styles/assistant/Chat.styles.ts';
import { layout } from '../../styles/layout.ts';
import { night } from '../../styles/tokens.ts';
import { Icon } from '../ui/Icon.tsx';
import { Tappable } from '../ui/Tappable.tsx';
import { Txt } from '../ui/Txt.tsx';
import { Chip } from './Chip.tsx';
import { Remark } from './Remark.tsx';

const COUNT_FROM = 200;

export function MessageBar({ form, online }: { form: DraftForm; online: boolean }) {
  const { t } = useTranslation('assistant');
  const { draft, room, problem, canSend, edit, send } = form;
  const modes = useRef<ScrollView>(null);
  const { height } = useWindowDimensions();
  return (
    <View style={styles.bar}>
      <ScrollView ref={modes} horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label={t('modeLabel')} style={styles.modes}>
          {CHAT_MODES.map((mode) => (
            <Chip
              key={mode}
              role="radio"
              label={t(`mode.${mode}`)}
              aria-checked={mode === draft.mode}
              onPress={() => edit({ mode })}
              onLayout={({ nativeEvent }) =>
                mode === draft.mode && modes.current?.scrollTo({ x: nativeEvent.layout.x, animated: false })
              }
            />
          ))}
        </View>
      </ScrollView>
      {!online && <Remark icon="cloud-offline-outline" text={t('offline')} />}
      {online && draft.questionId && <Remark icon="attach" text={t('questionAttached')} />}
      <View style={styles.fieldRow}>
        <View style={layout.fill}>
          {/* Unseen, it gives the field the height of its text, which a browser's field does not take by itself. */}
          <Txt aria-hidden style={[styles.field, styles.fieldSizer, { maxHeight: height / 4 }]}>{`${draft.text} `}</Txt>
          {/* No maxLength: that would cut a pasted question short without a word. */}
          <TextInput
            multiline
            aria-label={t('field')}
            placeholder={t('placeholder')}
            placeholderTextColor={night.secondary}
            keyboardAppearance="dark"
            readOnly={!online}
            value={draft.text}
            onChangeText={(text) => edit({ text })}
            style={[styles.field, styles.input, !online && styles.quiet]}
          />
        </View>
        <Tappable
          aria-label={t('send')}
          disabled={!canSend}
          onPress={send}
          style={[layout.centered, styles.send, styles.accented, !canSend && styles.disabled]}
        >
          <Icon name="arrow-up" size={22} tone="onAction" />
        </Tappable>
      </View>
      {problem && <Remark bad text={problem} />}
      {!problem && room <= COUNT_FROM && <Remark text={t('room', { count: room })} />}
    </View>
  );
}
