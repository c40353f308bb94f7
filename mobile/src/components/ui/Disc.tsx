import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { tint, type Tint } from '../../styles/tokens.ts';
import { Icon, type IconName } from './Icon.tsx';

export function Disc({ icon, size, tone = 'secondary' }: { icon: IconName; size: number; tone?: Tint }) {
  return (
    <View style={[layout.centered, tint[tone], { width: size, height: size, borderRadius: size / 2 }]}>
      <Icon name={icon} size={size * 0.45} tone={tone} />
    </View>
  );
}
