import type { Reason } from '../progression/reason';

export function isStallReset({ code }: Reason): boolean {
  return code === 'stallReset' || code === 'stallRepReset';
}
