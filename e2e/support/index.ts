export * from './accounts';
export * from './app';
export * from './devServer';
export * from './interactions';
