import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAnswer } from '../../components/feed';
import { paths } from '../../feed';
import { findBodies, readBody, selectBody, selectListedArticle } from '../../redux/news';

/**
 * An article, its `markdown` once the phone has that, and the `path` that keeps it fresh. Reading a listed
 * article asks the feed for nothing; any other is fetched by itself.
 */
export function useArticle(id) {
  const dispatch = useDispatch();
  const listed = useSelector((state) => selectListedArticle(state, id));
  const body = useSelector((state) => selectBody(state, listed));
  const unlisted = useAnswer(paths.article(id));

  const unreadFile = body?.markdown === undefined && body?.file;
  useEffect(() => void dispatch(unreadFile ? readBody(unreadFile) : findBodies()), [dispatch, unreadFile]);

  const article = listed ?? unlisted;
  return {
    article,
    markdown: article?.bodyMarkdown ?? body?.markdown,
    isOnPhone: Boolean(body?.file) || article?.bodyMarkdown !== undefined,
    isRefused: Boolean(body?.isRefused),
    path: listed ? paths.articles : paths.article(id),
  };
}
