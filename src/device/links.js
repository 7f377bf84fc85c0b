import { openURL } from 'expo-linking';

/** The only kind of address that the app opens for an article or the publisher. */
export const isWebLink = (address) => /^https:\/\/[^\s/]/i.test(address);

/** A phone with no browser has nothing to open it with, and then nothing happens. */
export const openInBrowser = (address) => openURL(address).catch(() => {});

export function openWebLink(address) {
  if (isWebLink(address)) openInBrowser(address);
}
