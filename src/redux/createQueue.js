export { createQueue } from '../createQueue';
