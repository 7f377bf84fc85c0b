import { useEffect, useState } from 'react';
import { Text } from '../../components/common';

// With no connection and no service worker the library cannot be had, and the article is still readable.
const AS_TYPED = {
  ArticleBody: ({ markdown }) => <Text>{markdown}</Text>,
  readableText: (markdown) => markdown,
};

let library;

/** In a browser the Markdown library is a chunk of its own, so this is undefined until it has arrived. */
export function useMarkdown() {
  const [loaded, setLoaded] = useState(library);
  useEffect(() => {
    import('./markdown').then(
      (arrived) => setLoaded((library = arrived)),
      () => setLoaded(AS_TYPED),
    );
  }, []);
  return loaded;
}
