function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a clock as `1:28`, `1:02:03` or, with `padMinutes`, `08:24`. Negative time is 0. */
export function formatClock(totalSeconds: number, { padMinutes = false } = {}): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = padTwoDigits(wholeSeconds % 60);
  if (hours > 0) {
    return `${hours}:${padTwoDigits(minutes)}:${seconds}`;
  }
  return `${padMinutes ? padTwoDigits(minutes) : minutes}:${seconds}`;
}

/** Formats a duration as `45 s` below a minute, then to the nearest minute: `1 h 5 min`. */
export function formatDuration(totalSeconds: number): string {
  if (totalSeconds < 60) {
    return `${Math.max(0, Math.floor(totalSeconds))} s`;
  }
  const totalMinutes = Math.round(totalSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
