import type { PickedDocument } from '../../../src/services/transfer/DocumentPicker';

export function createFakeTransferServices() {
  const copiedTexts: string[] = [];
  let selectedDocument: PickedDocument | null = null;
  return {
    clipboard: { copiedTexts, copyText: (text: string) => copiedTexts.push(text) },
    documentPicker: {
      /** Sets the file that the lifter picks. Until then, the picker is cancelled. */
      selectDocument(text: string, overrides: Partial<PickedDocument> = {}) {
        selectedDocument = {
          name: 'export.csv',
          byteCount: text.length,
          readText: async () => text,
          release: async () => {},
          ...overrides,
        };
      },
      pickDocument: async () => selectedDocument,
    },
  };
}
