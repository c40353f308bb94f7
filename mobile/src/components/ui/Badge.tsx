import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import { tint, type Tint } from '../../styles/tokens.ts';
import { styles } from '../../styles/ui/Badge.styles.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Txt } from './Txt.tsx';

export function Badge({ label, tone = 'secondary', icon }: { label: string; tone?: Tint; icon?: IconName }) {
  return (
    <View style={[layout.tightRow, styles.badge, tint[tone]]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Txt kind="pill" tone={tone} style={layout.shrink}>
        {label}
      </Txt>
    </View>
  );
}
