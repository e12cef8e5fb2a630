import type { SheetController } from '../../../hooks/useSheet';

/** The props that `useSheet` passes to a sheet. */
export type SheetVisibility = SheetController<unknown>['props'];
