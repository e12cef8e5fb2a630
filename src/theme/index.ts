// codeFont is omitted: it imports react-native, and chart geometry is tested in plain Node.
export * from './chartSizes';
export * from './colors';
export * from './dimensions';
export * from './foodSizes';
export * from './motion';
export * from './photoTokens';
export * from './progressSizes';
export * from './tint';
export * from './typography';
export * from './workoutSizes';
