import { View } from 'react-native';
import { styles } from '../../styles/ui/ProgressBar.styles.ts';

interface Props {
  label: string;
  value: number;
  max: number;
  height?: number;
}

export function ProgressBar({ label, value, max, height = 4 }: Props) {
  const now = Math.min(value, max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={now}
      style={styles.track}
    >
      <View style={[styles.bar, { height, width: `${max ? (100 * now) / max : 0}%` }]} />
    </View>
  );
}
