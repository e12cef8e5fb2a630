import type { DocumentPicker } from './DocumentPicker';

export interface TransferServices {
  clipboard: { copyText(text: string): void };
  documentPicker: DocumentPicker;
}
