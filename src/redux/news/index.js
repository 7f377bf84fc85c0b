export { selectAreBodiesStalled } from './bodiesSlice';
export { findBodies, readBody, retryBodies } from './bodyThunks';
export { selectBody, selectListedArticle, selectPublisher, selectStoredArticleCount } from './newsSelectors';
export { newsSubject } from './subject';
