export { Navigation, navigationRef } from './Navigation';
export { STACK_ROUTES, TAB_ROUTES } from './routes';
