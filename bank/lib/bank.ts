import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { citationOf } from './citation.ts';
import { readDataFile } from './dataFile.ts';
import type { Family } from './family.ts';
import { parseNotes, type NoteSection } from './notes.ts';
import { once, oncePerKey } from './once.ts';
import { actsFile, conceptsFile, doubtsFile, topicFile, wordingsFile, type Labels } from './schema.ts';
import { topicIdOf, type Item, type Topic } from './topic.ts';

export const filesIn = (directory: string): string[] => (existsSync(directory) ? readdirSync(directory).sort() : []);

const foldersIn = (directory: string) =>
  readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);

/** The package runs bundled copies of these modules, and ships their sources only so that they can be listed. */
async function importFamilies({ subject, id, directory }: Topic): Promise<Map<string, Family>> {
  const modules = filesIn(join(directory, 'families')).map(
    (file): Promise<Record<string, Family>> =>
      import(/* @vite-ignore */ `../src/${`${subject}/${id}`}/families/${basename(file, '.ts')}.ts`),
  );
  return new Map((await Promise.all(modules)).flatMap((module) => Object.entries(module)));
}

/** The bank whose data files are under `root`. Each file is read when first needed, and only once. */
export function openBank(root: string) {
  const acts = once(() => readDataFile(join(root, 'acts.yaml'), actsFile));
  const subjects = once(
    () => new Map(foldersIn(root).flatMap((subject) => foldersIn(join(root, subject)).map((id) => [id, subject]))),
  );
  const loaded = new Set<Topic>();
  const families = oncePerKey((of: Topic) => importFamilies(of).finally(() => loaded.add(of)));

  const readTopic = oncePerKey((id: string): Topic => {
    const subject = subjects().get(id) ?? '';
    const directory = join(root, subject, id);
    return { ...readDataFile(join(directory, 'topic.yaml'), topicFile), id, subject, directory };
  });
  const ids = () => [...subjects().keys()];
  const has = (id: string) => subjects().has(id);
  const topic = (id: string) => (has(id) ? readTopic(id) : undefined);

  const ownItems = oncePerKey((owner: Topic): Item[] => {
    function labelled(name: string, labels: Labels) {
      const id = `${owner.id}/${name}`;
      return { id, unit: labels.unit, section: labels.section, citation: citationOf(id, labels, acts()) };
    }
    const loader = (name: string) => async () => {
      const family = (await families(owner)).get(name);
      if (!family) throw new Error(`${owner.directory}: no file in families/ exports ${name}`);
      return family;
    };
    return [
      ...filesIn(owner.directory)
        .filter((file) => /^concepts.*\.yaml$/.test(file))
        .flatMap((file) => Object.entries(readDataFile(join(owner.directory, file), conceptsFile)))
        .map(([name, concept]): Item => ({ ...labelled(name, concept), kind: 'concept', concept })),
      ...Object.entries(owner.families).map(([name, labels]): Item => ({
        ...labelled(name, labels),
        kind: 'family',
        load: loader(name),
        isLoaded: () => loaded.has(owner),
      })),
    ];
  });

  function item(id: string): Item | undefined {
    const owner = topic(topicIdOf(id));
    return owner && ownItems(owner).find((each) => each.id === id);
  }

  return {
    has,
    topic,
    ids,
    topics: () => ids().map(readTopic),
    wordings: () => readDataFile(join(root, 'wordings.yaml'), wordingsFile),
    doubts: ({ directory }: Topic) => readDataFile(join(directory, 'doubts.yaml'), doubtsFile),
    item,
    ownItems,
    families,
    /** The topic's own items, and those that it borrows. */
    items: oncePerKey((of: Topic): Item[] => [
      ...ownItems(of),
      ...Object.entries(of.borrowed).map(([id, place]) => {
        const lent = item(id);
        if (!lent) throw new Error(`${join(of.directory, 'topic.yaml')}: borrowed: there is no item ${id}`);
        return { ...lent, ...place };
      }),
    ]),
    notes: oncePerKey(({ directory }: Topic): NoteSection[] => {
      const file = join(directory, 'notes.md');
      return existsSync(file) ? parseNotes(file, readFileSync(file, 'utf8')) : [];
    }),
  };
}

export type Bank = ReturnType<typeof openBank>;
