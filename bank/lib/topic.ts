import type { z } from 'zod';
import type { Family } from './family.ts';
import type { Concept, topicFile } from './schema.ts';

/** What a topic's folder says of itself. */
export interface Topic extends z.infer<typeof topicFile> {
  /** Its folder's name. Stored with students' chapters, so it never changes. */
  id: string;
  subject: string;
  directory: string;
}

interface ItemLabels {
  /** `topic/name`. Stored with students' answers, so it outlives any rewording. */
  id: string;
  unit: string;
  /** The section of the topic's notes that teaches it. */
  section: string;
  /** The law or standard behind it, as a student reads it. */
  citation: string | null;
}

export interface ConceptItem extends ItemLabels {
  kind: 'concept';
  concept: Concept;
}

interface FamilyItem extends ItemLabels {
  kind: 'family';
  load(): Promise<Family>;
  /** Whether `load` would give it with no wait for its code. */
  isLoaded(): boolean;
}

export type Item = ConceptItem | FamilyItem;

export const isConcept = (item: Item): item is ConceptItem => item.kind === 'concept';

export const topicIdOf = (itemId: string): string => itemId.slice(0, itemId.indexOf('/'));
export const nameOf = (itemId: string): string => itemId.slice(itemId.indexOf('/') + 1);
