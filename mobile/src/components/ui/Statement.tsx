import { View } from 'react-native';
import { layout } from '../../styles/layout.ts';
import type { Tint } from '../../styles/tokens.ts';
import { Disc } from './Disc.tsx';
import type { IconName } from './Icon.tsx';
import { Txt } from './Txt.tsx';

export interface StatementProps {
  icon: IconName;
  title: string;
  text: string;
  tone?: Tint;
}

/** An icon on a disc, over a title and a line or two. */
export function Statement({ icon, title, text, tone, discSize }: StatementProps & { discSize: number }) {
  return (
    <View style={[layout.centered, layout.stack]}>
      <Disc icon={icon} size={discSize} tone={tone} />
      <Txt kind="emptyTitle" role="heading" aria-level={2} style={layout.centeredText}>
        {title}
      </Txt>
      <Txt tone="secondary" style={layout.centeredText}>
        {text}
      </Txt>
    </View>
  );
}
