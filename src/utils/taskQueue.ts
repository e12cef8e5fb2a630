import { Mutex } from 'es-toolkit';

type RunTask = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): RunTask {
  const mutex = new Mutex();
  return async task => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
