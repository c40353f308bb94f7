import type { Acts, Labels } from './schema.ts';

/** "Indian Contract Act, 1872, section 2(h). Law checked to 2019." */
export function citationOf(itemId: string, { source, basis }: Labels, acts: Acts): string | null {
  if (source === undefined) return basis === undefined ? null : `${basis}. Not checked against its text.`;
  const [id = '', ...words] = source.split(' ');
  const act = acts[id];
  if (!act) throw new Error(`${itemId}: source: acts.yaml has no "${id}"`);
  const provision = words.join(' ');
  const part = /^\d/.test(provision) ? `${act.part}${/(?:,| and| to) \d/.test(provision) ? 's' : ''} ` : '';
  return `${act.name}, ${part}${provision}. Law checked to ${act.checkedTo}.`;
}
