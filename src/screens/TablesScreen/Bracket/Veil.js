// Reanimated is loaded when first needed. If a browser cannot fetch it, the path is still highlighted.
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
