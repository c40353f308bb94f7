import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { layout } from '../../styles/layout.ts';
import { color, space } from '../../styles/tokens.ts';

const STROKE = 10;

/** A black ring, `share` (0 to 1) of the way round a faint track. It grows with the text inside it. */
export function Ring({ share, size, children }: { share: number; size: number; children: ReactNode }) {
  const { fontScale, width } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(0);
  const side = Math.min(Math.max(size * fontScale, size, contentWidth + 2 * space.lg), width - 2 * space.lg);
  const r = (side - STROKE) / 2;
  const circle = { cx: side / 2, cy: side / 2, r, strokeWidth: STROKE, fill: 'none' };
  const around = 2 * Math.PI * r;
  return (
    <View style={[layout.centered, { width: side, height: side, alignSelf: 'center' }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={side} height={side}>
          <Circle {...circle} stroke={color.outline} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={color.action}
              strokeLinecap="round"
              strokeDasharray={[share * around, around]}
            />
          )}
        </Svg>
      </View>
      <View
        style={[layout.centered, { position: 'absolute' }]}
        onLayout={({ nativeEvent }) => setContentWidth(nativeEvent.layout.width)}
      >
        {children}
      </View>
    </View>
  );
}
