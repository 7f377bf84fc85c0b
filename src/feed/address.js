// CommonJS, so that the bundler's configuration can refuse a bad address before a release is built.

/** The origin in a feed address. Throws if the address is missing, or is not HTTPS in a release. */
function checkedOrigin(address, { isRelease }) {
  const [, origin, scheme] = /^((https?):\/\/[^/?#@\s]+)\/?$/i.exec(address?.trim() ?? '') ?? [];
  if (!origin) {
    throw new Error('Set EXPO_PUBLIC_FEED_URL to the feed’s address, with no path: https://feed.example.com');
  }
  if (isRelease && scheme.toLowerCase() !== 'https') {
    throw new Error(`A release build needs an HTTPS feed, but EXPO_PUBLIC_FEED_URL is ${address}`);
  }
  return new URL(origin).origin;
}

module.exports = { checkedOrigin };
