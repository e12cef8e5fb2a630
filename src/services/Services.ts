import type { ComponentType } from 'react';
import type { BuildConfig } from './BuildConfig';
import type { DateTimePickerProps } from './device/DateTimePicker';
import type { SystemServices } from './device/SystemServices';
import type { CompanionServices } from './companions/CompanionServices';
import type { FoodServices } from './food/FoodServices';
import type { PhotoServices } from './photos/PhotoServices';
import type { PlannerServices } from './planner/PlannerServices';
import type { SyncServices } from './sync/SyncServices';
import type { TransferServices } from './transfer/TransferServices';

/** What the services of each feature are built on. */
export interface BaseServices extends SystemServices {
  config: BuildConfig;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** Everything that touches the device or the network. Native views are components in it. */
export type Services = BaseServices &
  CompanionServices &
  FoodServices &
  PhotoServices &
  PlannerServices &
  SyncServices &
  TransferServices;
