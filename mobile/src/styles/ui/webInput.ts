import type { CSSProperties } from 'react';
import { color, font, ink, radius, space, tint, typeScale } from '../tokens.ts';

/** The browser's own date and time inputs, dressed as a field. */
export const webInput = (faulty: boolean): CSSProperties => ({
  boxSizing: 'border-box',
  minHeight: 52,
  padding: `${space.cards}px ${space.md}px`,
  border: `1px solid ${faulty ? tint.bad.borderColor : color.outline}`,
  borderRadius: radius.lg,
  background: color.field,
  color: ink.main,
  fontFamily: font[400],
  fontSize: typeScale.input.fontSize,
});
