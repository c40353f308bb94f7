import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/ui/Overlay.styles.ts';
import { IconButton } from './IconButton.tsx';
import { Overlay } from './Overlay.tsx';
import { Txt } from './Txt.tsx';

interface Props {
  title: string;
  onClose: () => void;
  /** Holds typed text, so a stray tap outside does not close it. */
  edited?: boolean;
  children: ReactNode;
}

export function Sheet({ title, onClose, edited = false, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={styles.atBottom}>
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => !edited} onResponderRelease={onClose} />
      <View style={[layout.column, styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.grip} />
        <View style={styles.sheetHeader}>
          <Txt kind="sheetTitle" role="heading" aria-level={2} style={layout.fill}>
            {title}
          </Txt>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[layout.page, styles.sheetContent]}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
