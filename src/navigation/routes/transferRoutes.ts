import { CliSetupScreen } from '../../screens/transfer/CliSetupScreen';
import { ImportScreen } from '../../screens/transfer/ImportScreen';

export const transferScreens = { Import: ImportScreen, CliSetup: CliSetupScreen };
