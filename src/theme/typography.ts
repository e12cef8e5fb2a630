import type { TextStyle } from 'react-native';
import { colors, type Color } from './colors';

export const fontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
  heavy: '800',
} as const;

/** Upper limits for the system's text scale. `fixed` is for text inside a ring, disc or tab. */
export const maxFontScales = { text: 2, display: 1.4, fixed: 1.2 } as const;

interface TypeStyle extends Pick<TextStyle, 'fontVariant'> {
  fontSize: number;
  lineHeight: number;
  fontWeight: (typeof fontWeights)[keyof typeof fontWeights];
  color: Color;
}

function createTypeStyle(
  fontSize: number,
  lineHeight: number,
  weight: keyof typeof fontWeights,
  color: Color = colors.textPrimary,
): TypeStyle {
  return { fontSize, lineHeight, fontWeight: fontWeights[weight], color };
}

// No line height: a smaller unit would inherit it and make the line taller than a bare number's.
function createFigureStyle(
  fontSize: number,
  weight: keyof typeof fontWeights,
): Omit<TypeStyle, 'lineHeight'> {
  return {
    fontSize,
    fontWeight: fontWeights[weight],
    color: colors.textPrimary,
    fontVariant: ['tabular-nums'],
  };
}

export const typography = {
  countdown: createFigureStyle(96, 'heavy'),
  keypadValue: { ...createFigureStyle(48, 'heavy'), letterSpacing: -1 },
  clock: { ...createFigureStyle(32, 'heavy'), letterSpacing: -0.5 },
  trendFigure: { ...createFigureStyle(26, 'bold'), letterSpacing: -0.5 },
  stepperValue: { ...createFigureStyle(24, 'bold'), letterSpacing: -0.4 },
  smallFigure: { ...createFigureStyle(20, 'bold'), letterSpacing: -0.3 },
  setValue: createFigureStyle(17, 'semibold'),

  tabTitle: { ...createTypeStyle(30, 36, 'heavy'), letterSpacing: -0.8 },
  heroTitle: { ...createTypeStyle(24, 30, 'bold'), letterSpacing: -0.5 },
  title: { ...createTypeStyle(20, 26, 'bold'), letterSpacing: -0.3 },
  exerciseName: createTypeStyle(16, 21, 'bold'),

  input: createTypeStyle(16, 22, 'medium'),
  button: createTypeStyle(15, 20, 'bold'),
  bodyStrong: createTypeStyle(15, 20, 'semibold'),
  body: createTypeStyle(15, 22, 'regular'),
  captionStrong: createTypeStyle(13, 18, 'semibold'),
  caption: createTypeStyle(13, 18, 'medium', colors.textSecondary),
  footnoteStrong: createTypeStyle(12, 16, 'semibold', colors.textSecondary),
  footnote: createTypeStyle(12, 16, 'medium', colors.textSecondary),
  /** Tab labels and chart axes. */
  micro: createTypeStyle(11, 14, 'semibold', colors.textSecondary),
  overline: {
    ...createTypeStyle(11, 16, 'heavy', colors.textSecondary),
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
