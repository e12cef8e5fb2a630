import Decimal from 'decimal.js';
import { memoize } from 'es-toolkit';
import { formatNumber } from '../../../utils/formatNumber';
import { MAX_WEIGHT, type WeightUnit } from '../../weight/weight';
import type { ImportedSet } from '../importedHistory';
import { parseDuration, parseNumber, parseUnit } from './cellValues';
import { parseSetMarker } from './parseSetMarker';
import type { NamedRow } from './rowReader';

const MAX_REPS = 1000;
const MAX_SET_SECONDS = 86_400;
const MAX_QUOTED_LENGTH = 40;

export type SetRow =
  | { type: 'set'; set: ImportedSet; isWeightNegative: boolean }
  /** A rest timer or a note between sets. */
  | { type: 'annotation'; restSec: number | null }
  | { type: 'missingUnit' }
  | { type: 'skipped'; cause: string };

/** Quotes a cell in a message for the lifter. */
export function quoteCell(cell = ''): string {
  return `“${cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell}”`;
}

function skipRow(cause: string): SetRow {
  return { type: 'skipped', cause };
}

/** Rounds to the app's half steps. An effort below 6 is not recorded. */
function toRpe(value: number): number | null {
  const rpe = Math.round(value * 2) / 2;
  return rpe >= 6 && rpe <= 10 ? rpe : null;
}

/** Creates the parser of one file's rows. A file repeats few values, so each is parsed once. */
export function createSetRowParser(
  defaultUnit: WeightUnit | undefined,
  usesDecimalComma: boolean,
  warmupMarker: string | undefined,
): (row: NamedRow) => SetRow {
  const readNumber = memoize((cell?: string) => parseNumber(cell ?? '', usesDecimalComma));
  const readSeconds = memoize((cell?: string) => parseDuration(cell ?? '', usesDecimalComma));
  const readMarker = memoize((cell?: string) => parseSetMarker(cell ?? '', warmupMarker));
  const readUnit = memoize((cell?: string) => (cell ? parseUnit(cell) : defaultUnit));
  const roundWeight = memoize((value: number) => new Decimal(value).toDecimalPlaces(3).toFixed());

  return row => {
    const { kind, marker } = readMarker(row.setType ?? row.setOrder);
    const reps = readNumber(row.reps);
    const signedWeight = readNumber(row.weight);
    const weightValue = Math.abs(signedWeight);
    const seconds = reps > 0 ? 0 : readSeconds(row.seconds);
    const unit = readUnit(row.weightUnit);

    // In the set order, a single letter marks a set and a word labels a rest or a note.
    const hasLabel = !row.setType && marker !== undefined && marker.length > 1;
    if (hasLabel && reps === 0 && weightValue === 0) {
      return { type: 'annotation', restSec: seconds || null };
    }
    if (row.status?.toLowerCase() === 'notstarted') {
      return skipRow('Planned, but not done');
    }
    if (!Number.isInteger(reps) || reps < 0) {
      return skipRow(`${quoteCell(row.reps)} isn’t a number of reps`);
    }
    if (reps > MAX_REPS) {
      return skipRow(`${formatNumber(reps)} reps is over the limit of ${formatNumber(MAX_REPS)}`);
    }
    if (seconds === null || seconds > MAX_SET_SECONDS) {
      return skipRow(`${quoteCell(row.seconds)} isn’t the time of a set`);
    }
    if (reps === 0 && seconds === 0) {
      return skipRow(
        readNumber(row.distance) > 0 ? 'Cardio with only a distance' : 'No reps or time',
      );
    }
    if (Number.isNaN(weightValue)) {
      return skipRow(`${quoteCell(row.weight)} isn’t a weight`);
    }
    if (weightValue > 0 && !unit) {
      return row.weightUnit
        ? skipRow(`${quoteCell(row.weightUnit)} isn’t kg or lb`)
        : { type: 'missingUnit' };
    }
    if (unit && weightValue > MAX_WEIGHT[unit]) {
      const limit = formatNumber(MAX_WEIGHT[unit], 1);
      return skipRow(`A weight of ${quoteCell(row.weight)} is over the limit of ${limit} ${unit}`);
    }
    const set: ImportedSet = {
      kind,
      marker,
      weight: unit && weightValue > 0 ? { value: roundWeight(weightValue), unit } : null,
      reps,
      seconds: seconds || null,
      rpe: toRpe(readNumber(row.rpe)),
    };
    return { type: 'set', set, isWeightNegative: signedWeight < 0 };
  };
}
