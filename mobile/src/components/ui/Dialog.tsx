import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { styles } from '../../styles/ui/Overlay.styles.ts';
import { Button, type ButtonProps } from './Button.tsx';
import { Overlay } from './Overlay.tsx';
import { Statement, type StatementProps } from './Statement.tsx';

interface Props extends StatementProps {
  confirm: ButtonProps;
  cancel: ButtonProps;
  children?: ReactNode;
}

/** A question with two answers. A tap outside does nothing, so that a double tap cannot dismiss it unread. */
export function Dialog({ confirm, cancel, children, ...statement }: Props) {
  return (
    <Overlay label={statement.title} onClose={cancel.onPress} style={styles.inMiddle}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.dialogContent}
      >
        <Statement tone="warning" {...statement} discSize={56} />
        {children}
        <View style={styles.dialogActions}>
          <Button kind="outline" {...cancel} />
          <Button {...confirm} />
        </View>
      </ScrollView>
    </Overlay>
  );
}
