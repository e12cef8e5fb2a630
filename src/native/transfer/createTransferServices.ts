import Clipboard from '@react-native-clipboard/clipboard';
import type { BaseServices } from '../../services/Services';
import type { TransferServices } from '../../services/transfer/TransferServices';
import { deviceDocumentPicker } from './documentPicker';

export function createTransferServices(_base: BaseServices): TransferServices {
  return {
    clipboard: { copyText: text => Clipboard.setString(text) },
    documentPicker: deviceDocumentPicker,
  };
}
