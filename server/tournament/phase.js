export { isUnderWay } from '../../contract/index.js';
