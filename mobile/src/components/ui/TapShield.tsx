import { View } from 'react-native';
import { TAP_REACH, useTapShield } from '../../hooks/useTapShield.ts';
import { styles } from '../../styles/ui/Tappable.styles.ts';

/** Lies unseen over the spot just tapped, so that a second tap cannot land on whatever has appeared there. */
export function TapShield() {
  const spot = useTapShield();
  if (!spot) return null;
  const square = { left: spot.x - TAP_REACH, top: spot.y - TAP_REACH, width: 2 * TAP_REACH, height: 2 * TAP_REACH };
  return (
    <View style={styles.shieldLayer}>
      <View testID="tap-shield" collapsable={false} onStartShouldSetResponder={() => true} style={square} />
    </View>
  );
}
