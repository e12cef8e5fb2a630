/** A clock that moves only when told to. `startTime` is an ISO time, local when it has no offset. */
export function createFakeClock(startTime: string) {
  let timestamp = new Date(startTime).getTime();
  return {
    now: () => timestamp,
    setTime(time: string) {
      timestamp = new Date(time).getTime();
    },
    advanceTime(durationMs: number) {
      timestamp += durationMs;
    },
  };
}
