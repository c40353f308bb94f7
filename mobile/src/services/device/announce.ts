import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

/** A haptic tap and a spoken line, for an answer that has just been marked. */
export function announceMark(right: boolean, text: string): void {
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(right ? Success : Failure);
  AccessibilityInfo.announceForAccessibility(text);
}
