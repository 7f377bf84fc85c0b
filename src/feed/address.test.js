import { checkedOrigin } from './address';

test.each([
  ['https://feed.example.com', true, 'https://feed.example.com'],
  [' HTTPS://Feed.Example.com:443/ ', true, 'https://feed.example.com'],
  ['http://localhost:8080', false, 'http://localhost:8080'],
])('accepts %s (release: %s)', (address, isRelease, origin) => {
  expect(checkedOrigin(address, { isRelease })).toBe(origin);
});

test.each([
  ['http://feed.example.com', /needs an HTTPS feed/],
  [undefined, /^Set EXPO_PUBLIC_FEED_URL/],
  ['feed.example.com', /^Set EXPO_PUBLIC_FEED_URL/],
  ['https://feed.example.com/v1', /with no path/],
])('a release refuses %s', (address, message) => {
  expect(() => checkedOrigin(address, { isRelease: true })).toThrow(message);
});
