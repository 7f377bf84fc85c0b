// expo-font names its files in an inline style sheet, for which Chromium ignores the page's referrer policy.
import { useEffect, useState } from 'react';

const faces = new Map();

function loadOnce([family, address]) {
  if (!faces.has(family)) {
    const face = new FontFace(family, `url(${JSON.stringify(address)})`, { display: 'swap' });
    document.fonts.add(face);
    faces.set(family, face);
  }
  return faces.get(family).load();
}

const areLoaded = (files) => Object.keys(files).every((family) => faces.get(family)?.status === 'loaded');

/** `[isLoaded, error]` for files by family. */
export function useFonts(files) {
  const [isLoaded, setLoaded] = useState(() => areLoaded(files));
  const [error, setError] = useState(null);
  useEffect(() => {
    Promise.all(Object.entries(files).map(loadOnce)).then(() => setLoaded(true), setError);
  }, [files]);
  return [isLoaded, error];
}
