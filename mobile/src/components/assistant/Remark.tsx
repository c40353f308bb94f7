import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { layout } from '../../styles/layout.ts';
import { night } from '../../styles/tokens.ts';
import { Icon, type IconName } from '../ui/Icon.tsx';
import { Txt } from '../ui/Txt.tsx';

interface Props {
  text: string;
  bad?: boolean;
  icon?: IconName;
}

/** A line of status on the dark page. */
export function Remark({ text, bad = false, icon = bad ? 'alert-circle-outline' : undefined }: Props) {
  const color = bad ? night.bad : night.secondary;
  useAnnouncement(bad && text);
  return (
    <View role={bad ? 'alert' : 'status'} style={[layout.tightRow, layout.shrink]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Txt kind="detail" style={[layout.shrink, { color }]}>
        {text}
      </Txt>
    </View>
  );
}
