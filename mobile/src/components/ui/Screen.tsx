import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/ui/Screen.styles.ts';

interface Props {
  header?: ReactNode;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself. Give it `layout.page`. */
  list?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({ header, footer, list = false, scrollRef, children }: Props) {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: aboveTabBar ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, layout.column]}>
        {header}
        {list ? (
          children
        ) : (
          <ScrollView
            ref={scrollRef}
            // A page with nothing to press can still be scrolled by keyboard.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.page, layout.sections]}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.footerFrame}
            contentContainerStyle={styles.footer}
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
