export * from './hooks';
export * from './themes';
export * from './type';
