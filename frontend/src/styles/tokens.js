// Every colour, size and radius of the app. LOOK.md explains how they are used.

const HERO_COLORS = {
  hero: '#00695c',
  onHero: '#ffffff',
  heroMuted: '#d3f0ec',
  heroTrack: '#ffffff38',
  accent: '#ffc107',
  onAccent: '#1e293b',
  backdrop: '#0b1214a0',
};

export const LIGHT_COLORS = {
  ...HERO_COLORS,
  brand: '#00796b',
  brandTint: '#e0f2f1',
  verbal: '#0062cc',
  verbalTint: '#e3f2fd',
  right: '#1b7431',
  rightTint: '#e8f5e9',
  wrong: '#c82333',
  wrongTint: '#ffebee',
  notice: '#856404',
  noticeTint: '#fff6dc',
  muted: '#566476',
  mutedTint: '#e9edf0',
  page: '#f5f7f8',
  card: '#ffffff',
  line: '#e3e8eb',
  fieldLine: '#8794a3',
  text: '#1e293b',
  onBrand: '#ffffff',
};

export const DARK_COLORS = {
  ...HERO_COLORS,
  brand: '#4fd1bd',
  brandTint: '#12352f',
  verbal: '#7db7ff',
  verbalTint: '#142c47',
  right: '#6fd68a',
  rightTint: '#15321d',
  wrong: '#ff8e98',
  wrongTint: '#401a1f',
  notice: '#ffd666',
  noticeTint: '#3a2f0d',
  muted: '#9fb0bc',
  mutedTint: '#2c383e',
  page: '#10171a',
  card: '#1a2327',
  line: '#2c383e',
  fieldLine: '#66788a',
  text: '#e8eef1',
  onBrand: '#06211d',
};

/** A tone is a colour that has a tint: brand, verbal, right, wrong, notice or muted. */
export const SECTION_TONES = { quant: 'brand', verbal: 'verbal' };

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  italic: 'Inter_400Regular_Italic',
};

export const TYPE = {
  score: { fontSize: 44, lineHeight: 52, fontFamily: FONTS.bold },
  display: { fontSize: 30, lineHeight: 38, fontFamily: FONTS.bold },
  title: { fontSize: 24, lineHeight: 30, fontFamily: FONTS.bold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: FONTS.bold },
  reading: { fontSize: 17, lineHeight: 26, fontFamily: FONTS.regular },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.regular },
};

export const MAX_FONT_SCALE = 1.8;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const RADIUS = { control: 8, card: 12, hero: 16, pill: 999 };

export const SIZE = { touch: 44, button: 48, header: 60, bar: 8, column: 640 };

export const CARD_SHADOW = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.06)' };
