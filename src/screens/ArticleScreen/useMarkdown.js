import { ArticleBody, readableText } from './markdown';

/** On a phone the Markdown library is in the bundle, and is run when this is first called. */
export const useMarkdown = () => ({ ArticleBody, readableText });
