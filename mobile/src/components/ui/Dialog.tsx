import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import type { Tint } from '../../styles/tokens.ts';
import { styles } from '../../styles/ui/Overlay.styles.ts';
import { Button, type ButtonProps } from './Button.tsx';
import { Disc } from './Disc.tsx';
import type { IconName } from './Icon.tsx';
import { Overlay } from './Overlay.tsx';
import { Txt } from './Txt.tsx';

interface Props {
  icon: IconName;
  tone?: Tint;
  title: string;
  text: string;
  confirm: ButtonProps;
  cancel: ButtonProps;
  children?: ReactNode;
}

/** A question with two answers. A tap outside does nothing, so that a double tap cannot dismiss it unread. */
export function Dialog({ icon, tone = 'warning', title, text, confirm, cancel, children }: Props) {
  return (
    <Overlay label={title} onClose={cancel.onPress} style={styles.inMiddle}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.dialogContent}
      >
        <View style={[layout.centered, layout.stack]}>
          <Disc icon={icon} size={56} tone={tone} />
          <Txt kind="emptyTitle" role="heading" aria-level={2} style={layout.centeredText}>
            {title}
          </Txt>
          <Txt tone="secondary" style={layout.centeredText}>
            {text}
          </Txt>
        </View>
        {children}
        <View style={styles.dialogActions}>
          <Button kind="outline" {...cancel} />
          <Button {...confirm} />
        </View>
      </ScrollView>
    </Overlay>
  );
}
