import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { chart, color, font, ink } from '../../styles/tokens.ts';

const THEME = {
  background: chart.panel,
  plotBackground: chart.panel,
  grid: chart.grid,
  mutedText: ink.secondary,
  series: [chart.line],
  typography: { fontFamily: font[500], axisLabelSize: 11 },
};

interface Props<Datum> {
  data: Datum[];
  width: number;
  height: number;
  /** Read out in place of the picture. */
  accessibilityLabel: string;
}

export function TrendLine({
  data,
  leastTop,
  ...frame
}: Props<{ label: string; value: number }> & { leastTop: number }) {
  const top = Math.max(leastTop, ...data.map(({ value }) => value));
  return (
    <LineChart
      {...frame}
      data={data}
      xKey="label"
      yKey="value"
      theme={THEME}
      yDomain={{ min: 0, max: top, nice: true }}
      labelStrategy="skip"
      showHorizontalGridLines
    />
  );
}

/** Each bar lies on a track that runs to 100%. */
export function PercentBars({ data, ...frame }: Props<{ label: string; percent: number; fill: string }>) {
  return (
    <BarChart
      {...frame}
      data={data.map((bar) => ({ ...bar, rest: 100 - bar.percent }))}
      xKey="label"
      yKeys={['percent', 'rest']}
      mode="stacked"
      orientation="horizontal"
      theme={THEME}
      legend={false}
      labelStrategy="show"
      yDomain={[0, 100]}
      yTickCount={3}
      formatYLabel={(value) => `${value}%`}
      renderBar={({ bar: { x, y, width, height, seriesKey, raw } }) => (
        <Rect {...{ x, y, width, height }} rx={3} fill={seriesKey === 'percent' ? raw?.fill : color.raised} />
      )}
    />
  );
}
