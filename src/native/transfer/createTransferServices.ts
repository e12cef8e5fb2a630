import type { TransferServices } from '../../services/transfer/TransferServices';
import type { BaseServices } from '../../services/Services';

export function createTransferServices(_base: BaseServices): TransferServices {
  return {};
}
