import { Platform } from 'react-native';

export const codeFontFamily = Platform.select({ ios: 'Menlo', default: 'monospace' });
