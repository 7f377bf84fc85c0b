export * from './files';
export * from './region';
