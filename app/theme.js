import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';

/** What App.jsx hands to expo-font. Importing each weight by path keeps the others out. */
export const fontFiles = { Manrope_400Regular, Manrope_600SemiBold, Manrope_700Bold };

// Each weight is its own family, so never set fontWeight beside these.
export const fonts = {
  regular: 'Manrope_400Regular',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
};

export const colors = {
  canvas: '#211D1D',
  card: '#2B2727',
  well: '#1B1B1B',
  line: '#423D3D',
  outline: '#7D7676',
  text: '#F8F8F8',
  muted: '#BDB8B8',
  dim: '#9E9898',
  accent: '#FFB267',
  onAccent: '#211D1D',
  onFill: '#FFFFFF',
  critical: '#FF8080',
  warning: '#FFC933',
  good: '#4CD471',
  shade: 'rgba(0, 0, 0, 0.28)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

const tone = (color, wash) => ({ color, wash, edge: `${color}66` });

/** A text `color`, the `wash` behind it and the `edge` around it, for chips and banners. */
export const tones = {
  neutral: tone(colors.muted, '#3D3939'),
  accent: tone(colors.accent, '#48392E'),
  critical: tone(colors.critical, '#472C2C'),
  warning: tone(colors.warning, '#453B22'),
  good: tone(colors.good, '#29402E'),
};

/** Each source's `fill` with the text on it, and its `color` for lines and icons on dark. */
export const sources = {
  pv: { color: '#FF9500', fill: '#FF9500', onFill: colors.onAccent },
  grid: { color: '#F2706E', fill: '#C62828', onFill: colors.onFill },
  load: { color: '#66BB6A', fill: '#2E7D32', onFill: colors.onFill },
  battery: { color: '#64B5F6', fill: '#1873CE', onFill: colors.onFill },
  generator: { color: '#C77DD4', fill: '#7B1FA2', onFill: colors.onFill },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

export const layout = { touch: 44, narrowWidth: 640, wideWidth: 1080 };

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 31 },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
};

/** The box that text inputs, selects and date fields share. 16 points stops Safari zooming in. */
export const inputLook = {
  minHeight: 48,
  paddingHorizontal: space.md,
  borderWidth: 1,
  borderColor: colors.outline,
  borderRadius: radius.md,
  backgroundColor: colors.well,
};
export const inputText = { color: colors.text, fontFamily: fonts.regular, fontSize: 16 };

export const pressedLook = { opacity: 0.65 };
export const disabledLook = { opacity: 0.45 };

/** A soft halo in a six-digit hex colour. */
export const glow = (color) => ({ boxShadow: `0 0 18px ${color}55` });
