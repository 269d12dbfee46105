export * from './billing';
export type * from './documentPicker';
export type * from './notifications';
export * from './ServicesProvider';
export * from './socket';
export type * from './subscription';
export type * from './types';
export * from './useIsScreenReaderEnabled';
