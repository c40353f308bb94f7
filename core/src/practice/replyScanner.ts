import { closesReasoning, REASONING_MARK } from '../reasoning.ts';

/** What the scanner finds, in the order of the reply. */
export interface ScanListener {
  question(raw: unknown): void;
  broken(reason: string): void;
  /** Everything found so far turns out to have been reasoning. */
  discard(): void;
}

interface Bracket {
  closer: '}' | ']';
  /** Where its text starts in `pieces`. */
  start: number;
  fields: Set<string>;
  /** A field is given twice. `JSON.parse` would silently take the last, which is a guess. */
  isAmbiguous?: boolean;
  inExtraField?: boolean;
  /** Questions inside this question. They are an extra field if it is sound, and its neighbours if it never closed. */
  inner: (() => void)[];
}

const FIELDS = ['stem', 'options', 'correctIndex', 'explanation', 'answer', 'calculation', 'optionNotes'];
const MAX_DEPTH = 16;

const KEY = String.raw`"(\w[^"\\{}<>\n]*)"\s*:`;
const TOKEN = new RegExp(String.raw`(${REASONING_MARK})|(\{(?=\s*${KEY}))|${KEY}|\\["\\]|["{}[\]]`, 'gi');

const isQuestion = ({ fields }: Bracket) => fields.has('stem') || fields.has('correctIndex');

function parse(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/**
 * Finds question objects in a streamed reply, in one pass, whatever surrounds them.
 *
 * A streaming JSON parser would stop at the first error. This one only matches brackets, and gives each question to
 * `JSON.parse` alone. It regains its footing at the next `{"key":`, which cannot occur inside a valid JSON string.
 */
export class ReplyScanner {
  private unread = '';
  private pieces: string[] = [];
  private open: Bracket[] = [];
  private inString = false;
  private inReasoning = false;
  /** Reasoning tags met inside a string: plain text if their object proves sound, and otherwise real. */
  private quotedTags: string[] = [];

  constructor(private readonly listener: ScanListener) {}

  push(chunk: string): void {
    // No token reaches past a closing brace, so reading only up to one makes the chunking irrelevant.
    const end = chunk.lastIndexOf('}') + 1;
    if (end > 0) {
      this.scan(this.unread + chunk.slice(0, end));
      this.unread = '';
    }
    this.unread += chunk.slice(end);
  }

  finish(): void {
    this.scan(this.unread);
    this.unread = '';
    this.abandon('the reply ended inside a question; keep explanations short');
  }

  private scan(text: string): void {
    let from = 0;
    for (const { 0: token, 1: tag, 2: objectStart, 4: key, index } of text.matchAll(TOKEN)) {
      if (this.open.length > 0) this.pieces.push(text.slice(from, index), token);
      from = index + token.length;
      if (tag) this.meetTag(tag);
      else if (objectStart) this.startObject();
      else if (this.open.length > 0) this.meetSyntax(token, key);
    }
    if (this.open.length > 0) this.pieces.push(text.slice(from));
  }

  private meetTag(tag: string): void {
    if (this.inString) {
      this.quotedTags.push(tag);
      return;
    }
    this.abandon();
    const closes = closesReasoning(tag);
    if (closes && !this.inReasoning) this.listener.discard();
    this.inReasoning = !closes;
  }

  private startObject(): void {
    const before = this.pieces.slice(-3, -1).join('').trimEnd();
    const lacksKey = this.open.at(-1)?.closer === '}' && !before.endsWith(':');
    if (this.inString || lacksKey || this.quotedTags.length > 0) this.abandon();
    if (!this.inReasoning) this.enter('{');
  }

  private meetSyntax(token: string, key: string | undefined): void {
    if (token === '"') this.inString = !this.inString;
    else if (this.inString) return;
    else if (token === '{' || token === '[') this.enter(token);
    else if (token === '}' || token === ']') this.leave(token);
    else if (key) this.meetKey(key);
  }

  private meetKey(key: string): void {
    const bracket = this.open.at(-1);
    if (bracket?.closer !== '}') return;
    bracket.inExtraField = !FIELDS.includes(key);
    if (bracket.inExtraField) return;
    if (bracket.fields.has(key)) bracket.isAmbiguous = true;
    bracket.fields.add(key);
  }

  private enter(opener: '{' | '['): void {
    if (this.open.length === MAX_DEPTH) this.abandon();
    if (this.open.length === 0) this.pieces = [opener];
    this.open.push({ closer: opener === '{' ? '}' : ']', start: this.pieces.length - 1, fields: new Set(), inner: [] });
  }

  private leave(closer: '}' | ']'): void {
    const bracket = this.open.at(-1);
    if (bracket?.closer !== closer) return this.abandon();
    if (closer === ']' || !isQuestion(bracket)) {
      this.open.pop();
      if (this.open.length === 0) this.abandon();
      return;
    }

    const raw = parse(this.pieces.slice(bracket.start).join(''));
    if (raw === undefined) return this.abandon();
    this.open.pop();
    this.quotedTags = [];
    const report = () =>
      bracket.isAmbiguous ? this.listener.broken('a question gives one field twice') : this.listener.question(raw);
    const outer = this.open.find(isQuestion);
    if (outer?.inExtraField) return void outer.inner.push(report);
    // A question among another's options means that the other never closed them.
    if (outer) this.abandon();
    report();
  }

  /** Gives up on every open bracket, and goes back to looking for the start of an object. */
  private abandon(reason = 'a question is not valid JSON; escape quotes and line breaks, and use no backslash'): void {
    const { open, quotedTags } = this;
    this.open = [];
    this.quotedTags = [];
    this.inString = false;
    for (const { inner } of open.filter(isQuestion)) {
      this.listener.broken(reason);
      for (const report of inner) report();
    }
    for (const tag of quotedTags) this.meetTag(tag);
  }
}
