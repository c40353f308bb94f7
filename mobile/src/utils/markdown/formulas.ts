import { parseDocument } from 'htmlparser2';
import temml from 'temml';

type MathNode = ReturnType<typeof parseDocument>['children'][number];

/** `\( \)`, `\[ \]`, `$$ $$`, and `$ $` only around an operator or a single letter, since `$40 and $25` is money. */
const FORMULA =
  /\\\(([^]{1,2000}?)\\\)|\\\[([^]{1,2000}?)\\\]|\$\$([^]{1,2000}?)\$\$|(?<![\\\w])\$(?=[a-zA-Z]\$|[^$\n]{0,500}[\\^_=+<>])([^\s$](?:[^$\n]{0,500}[^\s$\\])?)\$(?!\d)/g;

const SPACED = /^[=≈≠≤≥<>+−×÷±∪∩→⇒⟹∈∗]$/u;
const SIGNS: Record<string, string> = { '−': '-', '⋅': '×', '∗': '*', '∑': 'Σ', '∣': '|' };
const ACCENTS: Record<string, string> = { '‾': '\u0304', ˉ: '\u0304', '^': '\u0302', ˆ: '\u0302' };
const ROOTS: Record<string, string> = { 3: '∛', 4: '∜' };

const nameOf = (node: MathNode | undefined) => (node && 'name' in node ? node.name : '');
const childrenOf = (node: MathNode | undefined): MathNode[] => (node && 'children' in node ? node.children : []);

/** Whether it reads as one thing with no brackets: a figure, a letter, some words, or a letter under Σ or an accent. */
function isSingle(node: MathNode | undefined): boolean {
  const children = childrenOf(node);
  if (nameOf(node) === 'mrow' && children.length === 1) return isSingle(children[0]);
  const text = textOf(node).trim();
  return (nameOf(node) === 'mtext' && /^[\p{L} ]*$/u.test(text)) || /^(?:₹?[\d,.]+%?|Σ?\p{L}\p{M}?)$/u.test(text);
}

/** Bracketed unless it is single, so that the order of working is kept. */
const term = (node: MathNode | undefined) => (isSingle(node) ? textOf(node).trim() : `(${textOf(node).trim()})`);

function rowOf(nodes: MathNode[]): string {
  const texts = nodes.map(textOf);
  return texts.reduce((line, text, index) => {
    const [before, after] = [
      line.trimEnd(),
      texts
        .slice(index + 1)
        .join('')
        .trimStart(),
    ];
    if (nameOf(nodes[index]) === 'mo' && /^ [-+] $/.test(text) && /[=≈(×÷]$/.test(before)) return line + text.trim();
    if (nameOf(nodes[index]) !== 'mfrac') return line + text;
    const mixed = /\d$/.test(before) && /^(\d+) ÷ (\d+)$/.exec(text);
    if (mixed) return `${before} ${mixed[1]}/${mixed[2]}`;
    const standsAlone = /(?:^|[=≈+\-([])$/.test(before) && /^(?:$|[=≈+\-)\]])/.test(after);
    return line + (standsAlone ? text : `(${text})`);
  }, '');
}

/** Groups that only style their content are opened, so that a fraction can see its neighbours. */
const flattened = (nodes: MathNode[]): MathNode[] =>
  nodes.flatMap((node) => (['mrow', 'mstyle', 'mpadded'].includes(nameOf(node)) ? flattened(childrenOf(node)) : node));

function textOf(node: MathNode | undefined): string {
  if (!node) return '';
  if ('data' in node) return node.data;
  const children = childrenOf(node);
  const [first, second, third] = children;
  switch (nameOf(node)) {
    case 'mo': {
      const sign = textOf(first).replace(/\p{Cf}/gu, '');
      return SPACED.test(sign) || sign === '⋅' ? ` ${SIGNS[sign] ?? sign} ` : (SIGNS[sign] ?? sign);
    }
    case 'mspace':
      return ' ';
    case 'mfrac':
      return 'attribs' in node && node.attribs.linethickness === '0px'
        ? `${term(first)}C${term(second)}`
        : `${term(first)} ÷ ${term(second)}`;
    case 'msqrt':
      return `√(${rowOf(flattened(children)).trim()})`;
    case 'mroot':
      return ROOTS[textOf(second)]
        ? `${ROOTS[textOf(second)]}(${textOf(first).trim()})`
        : `(${textOf(first).trim()})^(1 ÷ ${term(second)})`;
    case 'msup':
      return `${nameOf(first) === 'mfrac' ? term(first) : textOf(first)}^${term(second)}`;
    case 'mover':
      return ACCENTS[textOf(second)] ? textOf(first) + ACCENTS[textOf(second)] : `${textOf(first)}^${term(second)}`;
    case 'msub':
    case 'munder':
      return `${textOf(first)}_${term(second)}`;
    case 'msubsup':
    case 'munderover':
      return `${textOf(first)}_${term(second)}^${term(third)} `;
    case 'menclose':
      return rowOf(flattened(children)) + ('attribs' in node && node.attribs.notation === 'top' ? '\u0304' : '');
    case 'mtable':
      return children.map(textOf).join('\n');
    case 'mtr':
      return children.map(textOf).join(' ');
    default:
      return rowOf(flattened(children));
  }
}

/** TeX would drop a bare per cent sign with all that follows it, and the spaces between words and figures. */
const asMeant = (latex: string) =>
  latex.replace(/\\(?:text\w*|operatorname)\{[^{}]*\}|\\[a-z]+ *|\\.|%|(?<=[a-z\d]) +(?=[a-z\d])/gi, (found) => {
    if (found.startsWith(' ')) return '\\ ';
    return found.replace(/(?<!\\)%/g, '\\%');
  });

function plain(latex: string): string {
  try {
    const mathml = temml.renderToString(asMeant(latex), { displayMode: true, throwOnError: true, maxExpand: 200 });
    const lines = rowOf(parseDocument(mathml, { xmlMode: true }).children).split('\n');
    return lines
      .map((line) => line.replace(/\s+/g, ' ').trim())
      .filter(Boolean)
      .join('\n');
  } catch {
    return latex.trim();
  }
}

/** Rewrites the LaTeX that models slip into as plain arithmetic. A formula that cannot be parsed is left as written. */
export const plainFormulas = (text: string): string =>
  text.replace(FORMULA, (_, inline?: string, block?: string, doubled?: string, single?: string) =>
    plain(inline ?? block ?? doubled ?? single ?? ''),
  );
