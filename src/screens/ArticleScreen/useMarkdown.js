import { useEffect, useState } from 'react';
import { Text } from '../../components/common';

// If a browser cannot fetch the library, the article is still readable.
const AS_TYPED = {
  ArticleBody: ({ markdown }) => <Text>{markdown}</Text>,
  readableText: (markdown) => markdown,
};

let library;

/** The Markdown library, which is large and so is loaded when first needed. It is undefined until then. */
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
