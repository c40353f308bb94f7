import { View } from 'react-native';
import { styles } from '../../styles/reports/Reports.styles.ts';
import { Txt } from '../ui/Txt.tsx';

/** Figures to compare, side by side while they fit. Each is read out with its label. */
export function PairedFigures({ figures }: { figures: { label: string; value: string }[] }) {
  return (
    <View style={styles.pair}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
          <Txt kind="caption" tone="secondary">
            {label}
          </Txt>
          <Txt kind="cardTitle">{value}</Txt>
        </View>
      ))}
    </View>
  );
}
