import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { styles } from '../../styles/reports/Reports.styles.ts';
import { color, space } from '../../styles/tokens.ts';
import { lazily } from '../ui/lazily.tsx';
import { Txt } from '../ui/Txt.tsx';
import type * as Charts from './charts.tsx';

interface Size {
  width: number;
  height: number;
}

type Draw = (charts: typeof Charts, size: Size) => ReactNode;

const Chart = lazily<{ draw: Draw; size: Size }>(
  () =>
    import('./charts.tsx').then((charts) => ({ default: ({ draw, size }) => size.width > 0 && draw(charts, size) })),
  function Waiting({ onRetry }) {
    const { t } = useTranslation(['reports', 'common']);
    return onRetry ? (
      <Txt kind="detail" tone="secondary">
        {t('chartMissing')}
      </Txt>
    ) : (
      <ActivityIndicator color={color.action} aria-label={t('common:loading')} />
    );
  },
);

/** Holds a chart's place, and draws it once its code has arrived and the panel's width is known. */
export function ChartPanel({ height, children }: { height: number; children: Draw }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="chart-panel"
      style={[layout.centered, styles.panel, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - space.md)}
    >
      <Chart draw={children} size={{ width, height }} />
    </View>
  );
}
