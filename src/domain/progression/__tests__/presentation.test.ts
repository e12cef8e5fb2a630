import { explainReason } from '../presentation/explainReason';
import { formatReason } from '../presentation/formatReason';
import { formatPreviousTarget, formatTarget } from '../presentation/formatTarget';
import { listLookAheadRows } from '../presentation/lookAhead';
import { resolveExercisePlan } from '../resolveExercisePlan';
import { ASSISTED, BODYWEIGHT, buildLog, editExercise, switchUnits, TIMED } from './trainingLog';

function resolvePlan(...logArguments: Parameters<typeof buildLog>) {
  return resolveExercisePlan(buildLog(...logArguments));
}

describe('formatReason', () => {
  it.each([
    ['First session → find your weight', 'start', '-x8', '', {}],
    ['From your last top set, 60 kg × 10', 'start', '-x8', 'imported 60x10', {}],
    ['From your estimated 1RM of 116.7 kg', 'start', '-x8', 'imported 100x5', {}],
    ['Hit 3×12 at RPE 8 → +2.5 kg', 'increase', '60x8', '60x12@8*3', {}],
    ['Hit 3×12 → +1 kg', 'increase', '999x12', '999x12*3', {}],
    ['Hit 3×12 → 5 kg less assistance', 'increase', '30x12', '30x12*3', ASSISTED],
    ['Hit 3×8 → +1 rep', 'increase', '60x8', '60x8*3', {}],
    ['Beat 3×8 with 40 kg → +1 rep', 'increase', '-x8', '40x10*3', {}],
    ['Hit 3×12 → +1 rep, or add weight', 'increase', '0x12', '0x12*3', BODYWEIGHT],
    ['Hit 3×45 s → +5 s', 'increase', '0x45', '-x45*3', TIMED],
    ['Hit 3×12 at RPE 9.5 → Same again (effort gate)', 'hold', '60x12', '60x12@9.5*3', {}],
    ['Hit 3×12 at RPE 9 → RPE 8 or less earns the increase', 'hold', '60x12', '60x12@9*3', {}],
    ['Short of 8 reps → Same again', 'hold', '60x8', '60x7', {}],
    ['Short of 8 reps, second miss → Same again', 'hold', '60x8', '60x7; 60x7', {}],
    ['Hit 1 of 3 sets → aim for 65 kg × 8', 'hold', '60x9', '65x10', {}],
    ['Light day → Same again', 'hold', '100x8', '60x8*3', {}],
    ['Stalled 3 sessions at 40 kg → reset', 'reset', '40x8', '40x7; 40x7; 40x7', {}],
    ['Stalled 3 sessions at 20 kg → reset to 5 reps', 'reset', '20x8', '20x7; 20x7; 20x5', {}],
    ['21 days away → ease in at 80%', 'comeback', '50x10', '21d', {}],
    ['21 days away → ease in at 20 kg', 'comeback', '22.5x10', '21d', {}],
    ['21 days away → ease in at 8 reps', 'comeback', '0x10', '21d', BODYWEIGHT],
    ['21 days away → ease in at −40 kg', 'comeback', '30x10', '21d', ASSISTED],
    ['Second session back → 90%', 'comeback', '50x10', '21d 40x10*3', {}],
    ['Still easing in → 80%', 'comeback', '50x10', '21d 20x10*3', {}],
    ['Comeback done → 50 kg × 10', 'increase', '50x10', '21d 40x10; 45x10', {}],
  ])('writes "%s" in the %s tone', (text, tone, start, sessions, options) => {
    expect(formatReason(resolvePlan(start, sessions, options))).toEqual({ text, tone });
  });

  it.each([
    ['Hit 3×12 → move up to 160 lb', '70x12', '70x12*3'],
    ['Hit 3×8 → +1 rep at 155 lb', '70x8', '70x8*3'],
    ['Short of 8 reps → stay at 155 lb', '70x8', '70x7*3'],
  ])('writes "%s" after a unit switch', (expectedText, start, sessions) => {
    const plan = resolveExercisePlan(switchUnits(buildLog(start, sessions), 'lb'));
    expect(formatReason(plan).text).toBe(expectedText);
  });

  it.each([
    ['60x9', '60x9*3', 5, 6, 'Range changed to 5–6 reps → aim for 6 reps'],
    ['60x12', '60x12@9*3', 8, 15, 'Range changed to 8–15 reps → aim for 12 reps'],
  ])(
    'replaces the reason for %s, "%s" when the range becomes %d–%d',
    (start, sessions, repMin, repMax, expected) => {
      const plan = resolveExercisePlan(editExercise(buildLog(start, sessions), { repMin, repMax }));
      expect(formatReason(plan).text).toBe(expected);
    },
  );
});

describe('explainReason', () => {
  it('explains a weight increase as double progression', () => {
    expect(explainReason(resolvePlan('60x12', '60x12@8*3'))).toEqual({
      ruleName: 'Double progression · 8–12 reps',
      explanation:
        'Every set reached 12 reps at RPE 8 or less, so the weight goes up and reps start again at 8.',
    });
  });

  it('names the target that a ramp returns to', () => {
    expect(explainReason(resolvePlan('100x8', '20d')).explanation).toContain('back to 100 kg × 8');
  });
});

describe('formatTarget', () => {
  it.each([
    ['3 × 8 · 62.5 kg', '62.5x8', {}],
    ['3 × 8', '-x8', {}],
    ['3 × 12', '0x12', BODYWEIGHT],
    ['3 × 8 · +10 kg', '10x8', BODYWEIGHT],
    ['3 × 8 · −30 kg', '30x8', ASSISTED],
    ['3 × 45 s', '0x45', TIMED],
  ])('writes %s', (expected, start, options) => {
    expect(formatTarget(resolvePlan(start, '', options))).toBe(expected);
  });
});

describe('formatPreviousTarget', () => {
  it.each([
    ['55x12*3', '55 kg'],
    ['55x8*3', '3 × 8'],
    ['55x7*3', null],
  ])('after "%s" returns %s', (sessions, expected) => {
    expect(formatPreviousTarget(resolvePlan('55x8'), resolvePlan('55x8', sessions))).toBe(expected);
  });
});

describe('listLookAheadRows', () => {
  it.each([
    [
      'inside the range',
      buildLog('62.5x8'),
      [
        '3 × 12 at RPE 8 or less: 3 × 8 · 65 kg',
        '8 or more on every set: 3 × 9 · 62.5 kg',
        'Any set under 8: Same again',
      ],
    ],
    [
      'one miss from a stall',
      buildLog('60x12', '60x9; 60x9'),
      [
        '3 × 12 at RPE 8 or less: 3 × 8 · 62.5 kg',
        '3 × 12 above RPE 8: Same again',
        'Any set under 12: 3 × 12 · 52.5 kg',
      ],
    ],
    [
      'in a ramp',
      buildLog('100x8', '20d'),
      ['Today’s sets as planned: 3 × 8 · 90 kg', '100 kg × 8 on every set: 3 × 9 · 100 kg'],
    ],
    [
      'in seconds',
      buildLog('0x45', '', TIMED),
      ['45 s or more on every set: 3 × 50 s', 'Any set under 45 s: Same again'],
    ],
    ['without a weight', buildLog('-x8'), []],
  ])('lists the outcomes of a target %s', (_name, log, expected) => {
    const rows = listLookAheadRows(resolveExercisePlan(log), log.date);
    expect(rows.map(row => `${row.condition}: ${row.outcome}`)).toEqual(expected);
  });
});
