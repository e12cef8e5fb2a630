import { resolveExercisePlan } from '../resolveExercisePlan';
import {
  ASSISTED,
  BODYWEIGHT,
  buildLog,
  resolveTarget,
  TIMED,
  type LogOptions,
} from './trainingLog';

type Case = [name: string, start: string, sessions: string, expected: string, options: LogOptions];

const RULE_CASES: Case[] = [
  ['acceptance check 3', '60x8', '60x12@8*3', '62.5x8', {}],
  ['unrated sets add weight', '60x12', '60x12*3', '62.5x8', {}],
  ['target met adds one rep', '60x8', '60x11*3', '60x9', {}],
  ['RPE 8.5 holds', '60x12', '60x12*2 60x12@8.5', '60x12', {}],
  ['effort gate', '60x12', '60x12@7*2 60x12@9.5', '60x12', {}],
  ['effort gate holds weight only', '60x9', '60x9@10*3', '60x10', {}],
  ['failure holds reps', '62.5x8', '62.5x8*2 62.5x7', '62.5x8', {}],
  ['acceptance check 4', '62.5x8', '62.5x7*3; 62.5x7*3; 62.5x7*3', '55x8', {}],
  ['stall rounds down', '60x10', '60x9*3; 60x9*3; 60x9*3', '52.5x10', {}],
  ['success clears the streak', '60x8', '60x7*3; 60x7*3; 60x8*3; 60x8*3', '60x9', {}],
  [
    'stall stays loadable',
    '135x8',
    '135x7*3; 135x7*3; 135x7*3',
    '115x8',
    { increment: 10, minWeight: 45 },
  ],
  ['stall at the empty bar', '20x8', '20x7*3; 20x7*3; 20x7 20x6 20x5', '20x5', {}],
  ["increase keeps a sled's offset", '397x12', '397x12*3', '407x8', { increment: 10 }],
  ['13 days is no comeback', '100x8', '13d', '100x8', {}],
  ['14 days is a comeback', '100x8', '14d', '80x8', {}],
  ['acceptance check 5, second', '100x8', '20d 80x8*3', '90x8', {}],
  ['acceptance check 5, third', '100x8', '20d 80x8*3; 90x8*3', '100x8', {}],
  ['ramp rounds down', '62.5x8', '20d 50x8*3', '55x8', {}],
  ['a miss in the ramp is no failure', '100x8', '20d 80x5*3', '90x8', {}],
  ['second break restarts the ramp', '100x8', '20d 80x8*3; 20d', '80x8', {}],
  ['full weight ends the ramp', '100x8', '20d 100x8*3', '100x9', {}],
  ['first session sets the weight', '-x8', '40x8*3', '40x9', {}],
  ['first session with trial sets', '-x8', '40x8 50x8 60x3', '40x8', {}],
  ['heavier weight is followed', '60x8', '70x12*3', '72.5x8', {}],
  ['heavier weight restarts the reps', '60x12', '70x8*3', '70x9', {}],
  ['lighter weight earns no increase over the target', '100x12', '95x12*3', '97.5x8', {}],
  ['heavy triples are no failure', '60x8', '60x7*3; 60x7*3; 80x3*3', '60x8', {}],
  ['a missed jump is not followed', '60x8', '70x8 70x5 70x3', '60x8', {}],
  ['misses just above the target stall', '62.5x8', '65x6*3; 65x6*3; 65x6*3', '55x8', {}],
  ['back-off sets keep the top weight', '100x8', '100x8 90x8*2', '100x8', {}],
  ['a light day keeps the target', '100x12', '60x10*3; 60x10*3; 60x10*3', '100x12', {}],
  ['a light day does not advance the ramp', '140x8', '700d 60x8*3; 62.5x8*3', '110x8', {}],
  ['partial session holds', '60x12', '60x12', '60x12', {}],
  ['lighter last set holds', '60x12', '60x12*2 50x12', '60x12', {}],
  ['warm-up and added sets are not evaluated', '60x12', 'w:20x5 60x12*3 +:70x3', '62.5x8', {}],
  ['fixed reps progress linearly', '60x5', '60x5*3', '62.5x5', { repMin: 5, repMax: 5 }],
  ['assisted progress', '30x12', '30x12*3', '25x8', { loadType: 'assisted', increment: 5 }],
  [
    'assisted stall',
    '30x8',
    '30x7*3; 30x7*3; 30x7*3',
    '35x8',
    { loadType: 'assisted', increment: 5 },
  ],
  [
    'bodyweight adds reps past the range',
    '0x12',
    '0x12*3',
    '0x13',
    { loadType: 'bodyweight', minWeight: 0 },
  ],
  [
    'bodyweight comeback scales reps',
    '0x10',
    '20d',
    '0x8',
    { loadType: 'bodyweight', minWeight: 0 },
  ],
];

const BOUNDARY_CASES: Case[] = [
  ['no working weight leaves the weight empty', '-x8', '', '-x8', {}],
  ['a first session never fails', '-x8', '50x5 40x6 45x5', '40x8', {}],
  ['an excluded first session sets no weight', '-x8', 'justToday 40x8*3', '-x8', {}],
  ['Just today holds', '60x12', 'justToday 60x12*3', '60x12', {}],
  ['Just today keeps the streak', '60x8', '60x7; 60x7; justToday 60x8*3; 60x7', '52.5x8', {}],
  ['a partial session keeps the streak', '60x8', '60x7; 60x7; 60x8; 60x7', '52.5x8', {}],
  ['a new weight clears the streak', '60x8', '60x7; 60x7; 65x8; 65x7', '65x8', {}],
  ['a ramp clears the streak', '100x8', '100x7; 100x7; 20d 80x8; 90x8; 100x7', '100x8', {}],
  ['a warm-up alone postpones the comeback', '100x8', '10d w:20x5; 10d', '100x8', {}],
  ['a drop set is not evaluated', '60x12', '60x12*3 d:40x5', '62.5x8', {}],
  ['exactly 10% lighter is followed', '100lbx8', '90lbx8*3', '90lbx9', {}],
  ['exactly 10% heavier can fail', '100lbx8', '110lbx5; 110lbx5; 110lbx5', '90lbx8', {}],
  ['a set in another unit is converted', '60x12', '132.3lbx12*3', '62.5x8', {}],
  ['one full-weight set does not end the ramp', '100x8', '20d 100x8', '90x8', {}],
  ['a ramp stops at the bar', '22.5x8', '20d', '20x8', {}],
  ['a ramp at the bar scales reps', '20x10', '20d 20x8*3', '20x9', {}],
  ['a ramp keeps at least one rep', '0x1', '20d', '0x1', BODYWEIGHT],
  ['full reps end a rep ramp', '0x10', '20d 0x10*3', '0x11', BODYWEIGHT],
  ['a stack stops at its last step', '7x8', '20d', '2x8', { equipment: 'cable', increment: 5 }],
  ['a dumbbell never drops to zero', '2.5x10', '20d', '2.5x8', { equipment: 'dumbbell' }],
  ['an increase stops at 1000 kg', '999x12', '999x12*3', '1000x8', {}],
  ['1000 kg holds', '1000x12', '1000x12*3', '1000x12', {}],
  ['decimal increments stay exact', '0.2x12', '0.2x12*3', '0.3x8', { increment: 0.1 }],
  ['assistance stops at zero', '2x12', '2x12*3', '0x8', ASSISTED],
  ['zero assistance holds', '0x12', '0x12*3', '0x12', ASSISTED],
  ['an assisted ramp adds assistance', '30x8', '20d', '40x8', ASSISTED],
  ['an assisted ramp adds at least one step', '0x8', '20d', '5x8', ASSISTED],
  ['more assistance is a light day', '30x12', '40x12*3', '30x12', ASSISTED],
  ['less assistance is followed', '30x12', '20x8*3', '20x9', ASSISTED],
  ['bodyweight reps stop at 50', '0x50', '-x50*3', '0x50', BODYWEIGHT],
  ['added load progresses by weight', '10x12', '10x12*3', '12.5x8', BODYWEIGHT],
  ['added load can drop to zero', '2.5x8', '20d', '0x8', BODYWEIGHT],
  ['a timed target adds 5 s', '0x60', '-x60*3', '0x65', TIMED],
  ['a timed miss never stalls', '0x45', '-x30*3; -x30*3; -x30*3', '0x45', TIMED],
  ['a loaded hold keeps its weight', '24x60', '24x60*3', '24x65', TIMED],
  ['one heavier set is followed', '-x8', '40x10*3; 42.5x10', '42.5x8', {}],
  ['successive jumps are followed', '-x8', '40x10*3; 42.5x10; 45x10*2 45x8', '45x9', {}],
];

describe('progression rules', () => {
  it.each([...RULE_CASES, ...BOUNDARY_CASES])(
    '%s: from %s, "%s" gives %s',
    (_name, start, sessions, expected, options) => {
      expect(resolveTarget(buildLog(start, sessions, options))).toBe(expected);
    },
  );

  it('throws for an increment of 0', () => {
    expect(() => resolveExercisePlan(buildLog('-x8', '', { increment: 0 }))).toThrow(
      'increment must be greater than 0; received 0',
    );
  });
});
