import { openURL } from 'expo-linking';

/** The only kind of address that the app opens. */
export const isWebLink = (address) => /^https:\/\/[^\s/]/i.test(address);

export function openWebLink(address) {
  // A phone with no browser has nothing to open it with.
  if (isWebLink(address)) openURL(address).catch(() => {});
}
