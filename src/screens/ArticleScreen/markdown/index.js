export { ArticleBody } from './ArticleBody';
export { readableText } from './readableText';
