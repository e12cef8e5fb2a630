export interface PickedDocument {
  name: string;
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
  /** Deletes any temporary copy of the file. */
  release(): Promise<void>;
}

export interface DocumentPicker {
  /** Opens the system file picker. Resolves null when the lifter cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
