/** The one source of interface colours. Every text colour passes WCAG AA on the grounds that it is used on. */
const light = {
  page: '#F9FAF5',
  card: '#FFFFFF',
  muted: '#EEF0EA',
  line: '#E5E7EB',
  edge: '#868D98',
  ink: '#171717',
  soft: '#5B6270',
  brand: '#2E7D32',
  onbrand: '#FFFFFF',
  good: '#256427',
  goodtint: '#DCFCE7',
  bad: '#B91C1C',
  badtint: '#FEF2F2',
  warm: '#8A4B00',
  warmtint: '#FFF4D1',
  info: '#1D4ED8',
  infotint: '#EAF2FF',
  plum: '#86198F',
  plumtint: '#FBE8FF',
};

const dark: typeof light = {
  page: '#0C0E0D',
  card: '#171B18',
  muted: '#232825',
  line: '#2A2E2C',
  edge: '#78807E',
  ink: '#F0F2F1',
  soft: '#A6AFAA',
  brand: '#4ADE80',
  onbrand: '#06210F',
  good: '#86EFAC',
  goodtint: '#12301C',
  bad: '#FCA5A5',
  badtint: '#351515',
  warm: '#FCD34D',
  warmtint: '#33290C',
  info: '#93C5FD',
  infotint: '#12233D',
  plum: '#F0ABFC',
  plumtint: '#331538',
};

/** The same by day and by night. Gold only ever lies behind `night`; the hues carry `white`. */
const fixed = {
  gold: '#FFC700',
  night: '#171717',
  black: '#000000',
  white: '#FFFFFF',
  hero: '#2E7D32',
  herodeep: '#1B5420',
  orange: '#C2410C',
  blue: '#2563EB',
  purple: '#7C3AED',
  teal: '#0F766E',
  pink: '#BE185D',
  indigo: '#312E81',
  greenflash: '#22C55E',
  redflash: '#EF4444',
};

export const PALETTES = { light: { ...light, ...fixed }, dark: { ...dark, ...fixed } };
export type Palette = typeof PALETTES.light;
export type ColorName = keyof Palette;

export const FONTS = { regular: 'Nunito_600SemiBold', bold: 'Nunito_800ExtraBold' };

/** For what a CP child reads: its a has one storey, as at school, and its I has serifs that l lacks. */
export const BEGINNER_FONTS = { regular: 'Andika_400Regular', bold: 'Andika_700Bold' };

export const TYPE_SCALE = {
  tab: { size: 12, bold: true },
  small: { size: 14, bold: false },
  body: { size: 16, bold: false },
  strong: { size: 16, bold: true },
  reading: { size: 18, bold: false },
  heading: { size: 18, bold: true },
  tile: { size: 20, bold: false },
  title: { size: 24, bold: true },
  question: { size: 24, bold: false },
  letter: { size: 32, bold: false },
  giant: { size: 80, bold: false },
  score: { size: 48, bold: true },
};
export type TextKind = keyof typeof TYPE_SCALE;

/** Letter, word and line spacing, in ems. A space takes the letter spacing too; `word` is added to it. */
export const SPACING = {
  normal: { letter: 0, word: 0, line: 1.35 },
  easy: { letter: 0.1, word: 0.25, line: 1.7 },
};

/** On a tablet, content keeps to a column this wide. */
export const COLUMN_WIDTH = 620;

/** Paints for the drawings (avatars, crest), the same in light and dark. */
export const PAINTS = {
  skin: {
    ivory: '#FDE7D3',
    peach: '#F7CBA8',
    honey: '#E3AC77',
    amber: '#C2854F',
    cocoa: '#96603A',
    ebony: '#6B4229',
  },
  hair: {
    brown: '#4A2C1A',
    black: '#1F1B1D',
    chestnut: '#8B5A2B',
    blond: '#E8C15A',
    ginger: '#CC5B22',
    silver: '#C3C7CE',
  },
  backdrop: {
    meadow: '#CDEFCB',
    sky: '#BFE3FF',
    sunset: '#FFC9A3',
    sea: '#9FE0E8',
    night: '#3B3F8F',
    rainbow: '#FDF0FA',
  },
  ...fixed,
  red: '#DC2626',
  green: '#43A047',
  rose: '#F9A8D4',
  steel: '#B4BCC8',
  slate: '#64748B',
};
