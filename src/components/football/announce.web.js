// react-native-web's announcements do nothing, so a browser gets a live region of its own for each.
import { SECOND } from '../../time';

export function announce(text) {
  const region = document.createElement('div');
  region.setAttribute('aria-live', 'polite');
  region.style.cssText =
    'position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)';
  document.body.append(region);
  // A screen reader says only what changes in a region that it already knows.
  setTimeout(() => region.append(text), SECOND / 5);
  setTimeout(() => region.remove(), 10 * SECOND);
}
