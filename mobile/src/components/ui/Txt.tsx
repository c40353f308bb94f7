import { Text, type TextProps } from 'react-native';
import { ink, typeScale, type Ink } from '../../styles/tokens.ts';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: Ink;
}

export function Txt({ kind = 'body', tone = 'main', style, ...rest }: Props) {
  return <Text {...rest} style={[typeScale[kind], { color: ink[tone] }, style]} />;
}
