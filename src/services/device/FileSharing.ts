export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileSharing {
  /** Offers `file` in the system share sheet. */
  shareTextFile(file: TextFile): Promise<'shared' | 'cancelled'>;
}
