const COMPOUND_PATTERNS = [
  'horizontalPush',
  'inclinePush',
  'verticalPush',
  'tricepsPress',
  'horizontalPull',
  'verticalPull',
  'squat',
  'lunge',
  'hinge',
  'hipThrust',
  'olympic',
] as const;

type IsolationPattern =
  | 'chestFly'
  | 'pullover'
  | 'shrug'
  | 'backExtension'
  | 'kneeExtension'
  | 'kneeFlexion'
  | 'hipExtension'
  | 'hipAbduction'
  | 'hipAdduction'
  | 'calfRaise'
  | 'lateralRaise'
  | 'frontRaise'
  | 'rearDelt'
  | 'curl'
  | 'tricepsExtension'
  | 'reverseCurl'
  | 'wristCurl'
  | 'grip'
  | 'trunkFlexion'
  | 'legRaise'
  | 'brace'
  | 'oblique';

/** The joint action of a catalog movement. Movements with one pattern can replace each other. */
export type MovementPattern = (typeof COMPOUND_PATTERNS)[number] | IsolationPattern;

export function isCompoundPattern(pattern: MovementPattern): boolean {
  return COMPOUND_PATTERNS.some(compoundPattern => compoundPattern === pattern);
}
