/** `unavailable`: the read failed. `damaged`: the value is invalid. `newer`: a later app wrote it. */
export type ReadFailureKind = 'unavailable' | 'damaged' | 'newer';

export interface ReadFailure {
  key: string;
  kind: ReadFailureKind;
  isDerived: boolean;
}

export class StorageReadError extends Error {
  readonly failure: ReadFailure;

  constructor(failure: ReadFailure, cause?: unknown) {
    super(`Cannot read storage key "${failure.key}": ${failure.kind}`, { cause });
    this.name = 'StorageReadError';
    this.failure = failure;
  }
}

export class StorageWriteError extends Error {
  constructor(keys: string[], cause: unknown) {
    super(`Cannot write storage keys: ${keys.join(', ')}`, { cause });
    this.name = 'StorageWriteError';
  }
}

export function isDamagedValueError(error: unknown): error is StorageReadError {
  return error instanceof StorageReadError && error.failure.kind === 'damaged';
}
