export { selectPublisher } from './newsSelectors';
export { newsSubject } from './subject';
