import Ionicons from '@expo/vector-icons/Ionicons';
import { ink, type Ink } from '../../styles/tokens.ts';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Ink;
  /** In place of a tone, for a subject's colour. */
  color?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'main', color = ink[tone] }: Props) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
