import { percentOf, standingOf } from '@cma/core/practice/scoring.ts';
import { Badge } from '../ui/Badge.tsx';

const TONES = { strong: 'good', middling: 'secondary', weak: 'bad' } as const;

/** Nothing until a question has been answered. */
export function AccuracyBadge({ correct, total }: { correct: number; total: number }) {
  return total > 0 ? <Badge tone={TONES[standingOf(correct, total)]} label={`${percentOf(correct, total)}%`} /> : null;
}
