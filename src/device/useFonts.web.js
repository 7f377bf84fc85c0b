// expo-font names its files in an inline style sheet, for which Chromium ignores the page's referrer policy.
import { useEffect, useState } from 'react';

const loads = new Map();

function loadOnce([family, address]) {
  if (!loads.has(family)) {
    const face = new FontFace(family, `url(${JSON.stringify(address)})`, { display: 'swap' });
    document.fonts.add(face);
    loads.set(family, face.load());
  }
  return loads.get(family);
}

/** `[isLoaded, error]` for files by family. */
export function useFonts(files) {
  const [outcome, setOutcome] = useState([false, null]);
  useEffect(() => {
    Promise.all(Object.entries(files).map(loadOnce)).then(
      () => setOutcome([true, null]),
      (error) => setOutcome([false, error]),
    );
  }, [files]);
  return outcome;
}
