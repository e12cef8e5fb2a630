import { line } from 'd3-shape';

export type Coordinate = [x: number, y: number];

const buildLine = line().digits(1);

export function buildLinePath(coordinates: Coordinate[]): string {
  return buildLine(coordinates) ?? '';
}

/** Closes `linePath`, which starts at x = `left`, along y = `bottom`. */
export function buildAreaPath(linePath: string, left: number, bottom: number): string {
  return `${linePath}V${bottom}H${left}Z`;
}

/** Builds one short segment for each coordinate. A round line cap draws each as a dot. */
export function buildDotsPath(coordinates: Coordinate[]): string {
  return coordinates.map(([x, y]) => `M${x.toFixed(1)},${y.toFixed(1)}h0.01`).join('');
}
