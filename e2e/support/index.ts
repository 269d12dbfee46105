export * from './accounts';
export * from './app';
export * from './devServer';
