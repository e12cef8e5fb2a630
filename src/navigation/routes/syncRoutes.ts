import { PrivacyScreen } from '../../screens/privacy/PrivacyScreen';
import { RestoreScreen } from '../../screens/sync/restore/RestoreScreen';

export const syncScreens = { Privacy: PrivacyScreen, Restore: RestoreScreen };
