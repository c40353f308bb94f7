import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation.ts';

/** Holds back every way off a screen with unsaved changes, until the student has answered a question. */
export function useLeaveGuard(edited: boolean) {
  const navigation = useAppNavigation();
  const saved = useRef(false);
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(edited, ({ data }) => (saved.current ? navigation.dispatch(data.action) : setHeldBack(data.action)));
  return {
    asking: heldBack !== null,
    answer(discard: boolean) {
      setHeldBack(null);
      if (discard && heldBack) navigation.dispatch(heldBack);
    },
    leaveSaved() {
      saved.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
