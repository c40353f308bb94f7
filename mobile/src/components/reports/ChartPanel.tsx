import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useFetched } from '../../hooks/useFetched.ts';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/reports/Reports.styles.ts';
import { color, space } from '../../styles/tokens.ts';
import { Txt } from '../ui/Txt.tsx';

// On the web this keeps the chart library out of the first load.
const loadCharts = () => import('./charts.tsx');

interface Props {
  height: number;
  children: (charts: Awaited<ReturnType<typeof loadCharts>>, size: { width: number; height: number }) => ReactNode;
}

/** Holds a chart's place, and draws it once its code has arrived and the panel's width is known. */
export function ChartPanel({ height, children }: Props) {
  const { t } = useTranslation(['reports', 'common']);
  const { data: charts, error } = useFetched(loadCharts);
  const [width, setWidth] = useState(0);

  if (error) {
    return (
      <Txt kind="detail" tone="secondary">
        {t('chartMissing')}
      </Txt>
    );
  }
  return (
    <View
      testID="chart-panel"
      style={[layout.centered, styles.panel, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - space.md)}
    >
      {charts && width > 0 ? (
        children(charts, { width, height })
      ) : (
        <ActivityIndicator color={color.action} aria-label={t('common:loading')} />
      )}
    </View>
  );
}
