export * from './colors';
export * from './dimensions';
export * from './motion';
export * from './tint';
export * from './typography';
