import { addMonths, getMonth, toLocalDate } from '../../src/domain/calendar/localDate';
import type { BaseServices } from '../../src/services/Services';

type Phase = 'beforeLaunch' | 'afterLaunch';
type Fault = (services: BaseServices) => void;

const TRUNCATED_VALUE = '{"version":1,"data":{"records":[{"id';

/** Answers reads of `faultyKey` with `read` until the app writes that key. */
function replaceRead(services: BaseServices, faultyKey: string, read: () => Promise<string>): void {
  const { getItem, setMany } = services.keyValueStore;
  let isFaulty = true;
  services.keyValueStore.getItem = key => (isFaulty && key === faultyKey ? read() : getItem(key));
  services.keyValueStore.setMany = entries => {
    isFaulty &&= !(faultyKey in entries);
    return setMany(entries);
  };
}

const FAULTS: Record<Phase, Partial<Record<string, Fault>>> = {
  beforeLaunch: {
    damaged: services => replaceRead(services, 'programs', async () => TRUNCATED_VALUE),
    newer: services => replaceRead(services, 'programs', async () => '{"version":99,"data":{}}'),
    'read-error': services =>
      replaceRead(services, 'programs', () => Promise.reject(new Error('Simulated read failure'))),
  },
  afterLaunch: {
    'damaged-month': services => {
      const lastMonth = addMonths(getMonth(toLocalDate(services.clock.now())), -1);
      replaceRead(services, `sessions:${lastMonth}`, async () => TRUNCATED_VALUE);
      replaceRead(services, `food:${lastMonth}`, async () => TRUNCATED_VALUE);
    },
    slow: ({ keyValueStore }) => {
      const { getItem } = keyValueStore;
      keyValueStore.getItem = key => (key.includes(':') ? new Promise(() => {}) : getItem(key));
    },
    'write-error': services => {
      services.keyValueStore.setMany = () => Promise.reject(new Error('Simulated write failure'));
    },
  },
};

/** Applies the fault that the `storage` query parameter names, if it belongs to `phase`. */
export function injectStorageFault(
  services: BaseServices,
  name: string | undefined,
  phase: Phase,
): void {
  FAULTS[phase][name ?? '']?.(services);
}
