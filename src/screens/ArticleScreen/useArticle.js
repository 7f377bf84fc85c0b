import { useSelector } from 'react-redux';
import { useAnswer } from '../../components/feed';
import { paths } from '../../feed';
import { selectListedArticles, selectProblem, selectUnreadFile } from '../../redux';

/**
 * An article, its `markdown` once the phone has that, and the `path` that they come from. Until a correction
 * arrives, both are of the version before it. Reading a listed article asks the feed for nothing.
 */
export function useArticle(id) {
  const listed = useSelector((state) => selectListedArticles(state)?.find((article) => article.id === id));
  const isListedWhole = listed?.bodyMarkdown !== undefined;
  const path = isListedWhole ? paths.articles : paths.article(id);
  const whole = useAnswer(paths.article(id));
  const article = isListedWhole ? listed : (whole ?? listed);
  const markdown = article?.bodyMarkdown;
  const isUnread = useSelector((state) => Boolean(selectUnreadFile(state, path)));
  const isWithdrawn = useSelector(
    (state) => markdown === undefined && selectProblem(state, path) === 'missing',
  );
  return { article, markdown, path, isWithdrawn, isOnPhone: isUnread || markdown !== undefined };
}
