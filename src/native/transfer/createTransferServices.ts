import Clipboard from '@react-native-clipboard/clipboard';
import type { TransferServices } from '../../services/transfer/TransferServices';
import { deviceDocumentPicker } from './documentPicker';

export function createTransferServices(): TransferServices {
  return {
    clipboard: { copyText: text => Clipboard.setString(text) },
    documentPicker: deviceDocumentPicker,
  };
}
