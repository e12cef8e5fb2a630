import type { TransferServices } from '../../src/services/transfer/TransferServices';
import type { DevContext } from '../DevContext';

export function createDevTransferServices(_context: DevContext): TransferServices {
  return {};
}
