const MAX_LINE_COUNT = 3;

/** Writes `heading`, then the first changed targets on a line each. */
export function formatChangeNotice(heading: string, targetChanges: readonly string[]): string {
  const listedCount = targetChanges.length > MAX_LINE_COUNT ? MAX_LINE_COUNT - 1 : MAX_LINE_COUNT;
  const omittedCount = targetChanges.length - listedCount;
  const remainder = omittedCount > 0 ? [`${omittedCount} more targets changed`] : [];
  return [heading, ...targetChanges.slice(0, listedCount), ...remainder].join('\n');
}
