export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F6F5F1',
  border: '#E6E4DE',
  inputBorder: '#858E89',
  text: '#14201B',
  textSecondary: '#5B6660',
  primary: '#0B6B4B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E4F2EB',
  warning: '#8A5300',
  warningContainer: '#FFF3DC',
  error: '#B3261E',
  errorContainer: '#FCEBE9',
  scrim: 'rgba(0, 0, 0, 0.6)',
  onScrim: '#FFFFFF',
  photoBackdrop: '#000000',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0F1512',
  surface: '#1A221E',
  border: '#2B3530',
  inputBorder: '#6B7771',
  text: '#EEF2EF',
  textSecondary: '#A3AFA8',
  primary: '#4CC79A',
  onPrimary: '#05261A',
  primaryContainer: '#143528',
  warning: '#F2BF63',
  warningContainer: '#3A2B0E',
  error: '#FF9B92',
  errorContainer: '#421B18',
};

export const TONES = {
  primary: { content: 'primary', container: 'primaryContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
  neutral: { content: 'textSecondary', container: 'surface' },
} as const;
export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { control: 14, card: 18, sheet: 24, pill: 999 };
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 48;
/** Limits the system's font scale for text in a space that cannot grow, such as a header or a photo tile. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
export const FLOATING_SHADOW = '0 2px 10px rgba(0, 0, 0, 0.14)';
export const TRANSITION_MS = 200;

/** Without `width`, Yoga subtracts a vertical margin from the height and then narrows the photo to keep its ratio. */
export const CARD_PHOTO_STYLE = { width: '100%', aspectRatio: 1.58, borderRadius: RADIUS.card } as const;

/** Android ignores `fontWeight` on a font that is loaded at run time, so each weight is its own family. */
export const FONT_FAMILIES = { medium: 'Figtree_500Medium', semibold: 'Figtree_600SemiBold', bold: 'Figtree_700Bold' };

export const TYPOGRAPHY = {
  display: { fontSize: 30, lineHeight: 36, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.4 },
  title: { fontSize: 24, lineHeight: 30, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.2 },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.bold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.medium },
  caption: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.medium },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.bold },
};
