/** A problem with the arguments or the log file, as opposed to a defect. */
export class UsageError extends Error {}
