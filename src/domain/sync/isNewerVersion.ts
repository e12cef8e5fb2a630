import type { LocalMonth } from '../calendar/localDate';

interface ComparableVersion {
  updatedAt: number;
  month: LocalMonth | null;
  /** Null for a deletion. Parsed by its schema, so that its keys are in the same order everywhere. */
  record: object | null;
}

/** The later write wins. On a tie a deletion wins, and then the greater JSON text. */
export function isNewerVersion(
  version: ComparableVersion,
  other: ComparableVersion | undefined,
): boolean {
  if (!other) {
    return true;
  }
  if (version.updatedAt !== other.updatedAt) {
    return version.updatedAt > other.updatedAt;
  }
  if ((version.record === null) !== (other.record === null)) {
    return version.record === null;
  }
  return (
    JSON.stringify([version.month, version.record]) > JSON.stringify([other.month, other.record])
  );
}
