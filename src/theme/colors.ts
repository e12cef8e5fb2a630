import type { MuscleGroup } from '../domain/movement/movement';

/** `#RRGGBB` or `#RRGGBBAA`. */
export type Color = `#${string}`;

export const colors = {
  background: '#151718',
  card: '#1E2024',
  cardRaised: '#24272C',
  cardData: '#1E2327',
  progressTrack: '#33373D',
  /** White 5%: a tile or key on a gradient. */
  fillSubtle: '#FFFFFF0D',
  /** White 12%: a track on a gradient. */
  fillStrong: '#FFFFFF1F',
  divider: '#FFFFFF14',
  borderStrong: '#FFFFFF29',
  controlBorder: '#FFFFFF59',
  bodySilhouette: '#FFFFFF2E',
  scrim: '#0000008C',
  black: '#000000',
  transparent: '#00000000',

  textPrimary: '#FFFFFF',
  textData: '#BDC3CB',
  textSecondary: '#A4A8AC',
  /** Reaches 4.5:1 only on `background`, `card` and `cardRaised`. */
  textTertiary: '#8A8E94',
  textOnAction: '#1A1A1A',
  textChart: '#9DB4C8',
  textDanger: '#E57F7C',

  action: '#8DC28A',
  actionDark: '#1A3326',
  personalRecord: '#FFB800',
  restTimer: '#FACC15',
  warmup: '#F0B830',
  superset: '#BD89E3',
  chart: '#5B7A95',
  deload: '#EE9672',
  dangerFill: '#D5413D',

  protein: '#8DC28A',
  carbs: '#68A3F1',
  fat: '#E98760',
  water: '#5594BB',
} as const satisfies Record<string, Color>;

export const shadows = { floating: `0 8px 24px ${colors.scrim}` } as const;

const MUSCLE_GROUP_COLORS: Record<MuscleGroup, Color> = {
  chest: '#E8845C',
  back: '#5B9BF0',
  legs: '#B57AE0',
  shoulders: '#4ECDC4',
  arms: '#8DC28A',
  core: '#F0B830',
};

export function getMuscleGroupColor(muscleGroup: MuscleGroup | null): Color {
  return muscleGroup ? MUSCLE_GROUP_COLORS[muscleGroup] : colors.textSecondary;
}
