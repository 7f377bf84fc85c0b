// In a browser, Reanimated is a chunk of its own. If it cannot be fetched, the path is still highlighted.
import { lazy, Suspense } from 'react';

const FadingVeil = lazy(() =>
  import('./FadingVeil').then(
    (module) => ({ default: module.FadingVeil }),
    () => ({ default: () => null }),
  ),
);

export const Veil = (props) => (
  <Suspense>
    <FadingVeil {...props} />
  </Suspense>
);
