import { asyncNoop } from 'es-toolkit';
import type { PickedDocument } from '../../src/services/transfer/DocumentPicker';
import type { TransferServices } from '../../src/services/transfer/TransferServices';

/** The browser's file chooser stands in for the system picker. */
async function pickDocument(): Promise<PickedDocument | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file
    ? { name: file.name, byteCount: file.size, readText: () => file.text(), release: asyncNoop }
    : null;
}

export function createDevTransferServices(): TransferServices {
  return {
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    documentPicker: { pickDocument },
  };
}
