import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  publishWorkout(snapshotJson: string): Promise<void>;
  publishSchedule(snapshotJson: string): Promise<void>;
  /** The first call also starts `onInboxChanged`. */
  readInbox(): Promise<string>;
  acknowledgeEvents(eventIds: string[]): Promise<void>;
  readonly onInboxChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Companions');
