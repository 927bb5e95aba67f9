export * from './colors';
export * from './layout';
export * from './motion';
export * from './typography';
