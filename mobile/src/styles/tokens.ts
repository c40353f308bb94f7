import type { TextStyle } from 'react-native';

export const color = {
  page: '#FAFAFA',
  muted: '#F4F6F8',
  field: '#FDFDFD',
  raised: '#FFFFFF',
  outline: '#E0E0E0',
  action: '#000000',
  actionTint: 'rgba(0, 0, 0, 0.05)',
  scrim: 'rgba(0, 0, 0, 0.25)',
  toast: '#1A1A1A',
  track: '#8E8E93',
} as const;

/** Colours for text and icons. Each keeps a contrast of 4.5 on the surfaces that it is used on. */
export const ink = {
  main: '#1A1A1A',
  secondary: '#666666',
  faint: '#6B6B6B',
  onAction: '#FFFFFF',
  good: '#2E7D32',
  warning: '#9A4A00',
  bad: '#C62828',
  info: '#0062CC',
  accent: '#6A1B9A',
} as const;
export type Ink = keyof typeof ink;

/** A tinted surface for the ink of the same name. */
export const tint = {
  good: { backgroundColor: '#E8F5E9', borderColor: '#4CAF50' },
  warning: { backgroundColor: '#FFF3E0', borderColor: '#FFB74D' },
  bad: { backgroundColor: '#FFEBEE', borderColor: '#EF5350' },
  info: { backgroundColor: '#EBF5FF', borderColor: '#C5DFFB' },
  accent: { backgroundColor: '#F3E5F5', borderColor: '#CE93D8' },
  secondary: { backgroundColor: color.muted, borderColor: color.outline },
} as const;
export type Tint = keyof typeof tint;

const SUBJECT_COLORS = [
  '#3B82F6',
  '#22C55E',
  '#F59E0B',
  '#EC4899',
  '#7C3AED',
  '#0EA5E9',
  '#F97316',
  '#14B8A6',
] as const;
export const subjectColor = (position: number): string =>
  SUBJECT_COLORS[position % SUBJECT_COLORS.length] ?? SUBJECT_COLORS[0];

export const chart = { panel: '#EEF4FA', line: '#1A1A1A', grid: '#C9D3DD' } as const;

/** Gold, silver and bronze. */
export const MEDAL_COLORS = ['#B8860B', '#7D8590', '#A0592A'] as const;

/** The conversation is the one dark place in the app. `bubble` is the accent where white text lies on it. */
export const night = {
  page: '#0E0E18',
  raised: '#1C1C2B',
  outline: '#34344A',
  text: '#F0F0F8',
  secondary: '#A9A9C0',
  accent: '#7B72FF',
  bubble: '#5F55E6',
  bad: '#FF8A80',
} as const;

export const space = { xs: 4, sm: 8, cards: 12, md: 16, card: 18, lg: 24, xl: 32, xxl: 40 } as const;
export const radius = { sm: 8, md: 12, lg: 16, panel: 20, xl: 24, full: 999 } as const;
export const size = { target: 44, column: 560, tabBar: 60 } as const;
export const shadow = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.05)' } as const;
export const outlined = { borderWidth: 1, borderColor: color.outline } as const;

/** A browser needs a font to use until ours has come. A phone takes one name only. */
const family = (name: string) => (process.env.EXPO_OS === 'web' ? `${name}, sans-serif` : name);

export const font = {
  400: family('Inter_400Regular'),
  500: family('Inter_500Medium'),
  600: family('Inter_600SemiBold'),
  700: family('Inter_700Bold'),
  800: family('Inter_800ExtraBold'),
  900: family('Inter_900Black'),
} as const;

const face = (fontSize: number, weight: keyof typeof font, lineHeight: number, more?: TextStyle): TextStyle => ({
  fontSize,
  fontFamily: font[weight],
  lineHeight,
  ...more,
});
const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const typeScale = {
  hero: face(44, 900, 52, { letterSpacing: -1.5, ...tabular }),
  headline: face(30, 900, 36, { letterSpacing: -1.1 }),
  title: face(22, 900, 28, { letterSpacing: -0.7 }),
  figure: face(22, 800, 28, tabular),
  sheetTitle: face(20, 700, 26, { letterSpacing: -0.3 }),
  emptyTitle: face(18, 700, 24),
  cardTitle: face(16, 700, 22),
  stem: face(16, 500, 24),
  input: face(16, 400, 22),
  row: face(15, 600, 21),
  option: face(15, 500, 21),
  body: face(14, 400, 21),
  strong: face(14, 600, 20),
  detail: face(13, 400, 18),
  counter: face(13, 600, 18, tabular),
  caption: face(12, 400, 17),
  pill: face(12, 500, 17),
  tab: face(11, 600, 14),
  capital: face(11, 700, 15, { letterSpacing: 1, textTransform: 'uppercase' }),
} as const;
