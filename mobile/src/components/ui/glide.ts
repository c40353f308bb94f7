import { AccessibilityInfo, type ScrollView } from 'react-native';

/** Scrolls smoothly, or at once for someone who has asked for less motion. */
export async function glideTo(scroller: ScrollView | null, y: number): Promise<void> {
  scroller?.scrollTo({ y, animated: !(await AccessibilityInfo.isReduceMotionEnabled()) });
}
