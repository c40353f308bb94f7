import type { Ink } from '../../styles/tokens.ts';
import { Txt } from './Txt.tsx';

/** The capital label over a section. */
export function Heading({ children, tone = 'secondary' }: { children: string; tone?: Ink }) {
  return (
    <Txt kind="capital" tone={tone} role="heading" aria-level={2}>
      {children}
    </Txt>
  );
}
