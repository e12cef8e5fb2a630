import type { LocalDate } from '../../src/domain/calendar/localDate';
import type { AppDispatch, RootState, StoreContext } from '../../src/store/types';

export interface SeedContext extends StoreContext {
  dispatch: AppDispatch;
  getState(): RootState;
  /** The history runs from `startDate` to `endDate`, inclusive. `endDate` is at most `today`. */
  startDate: LocalDate;
  endDate: LocalDate;
  today: LocalDate;
  /** Returns the next number in [0, 1) of a seeded sequence. */
  getRandom(): number;
}
