export { newsSubject } from './subject';
