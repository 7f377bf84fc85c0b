// fetch ignores its `cache` option, so the disk cache is turned off in the native HTTP clients.
// Cookies go too, for any request that does not pass through src/feed.
// On Android, the client is also made to get over a connection that the carrier has dropped.
const { withKotlinAtLaunch, withSwiftAtLaunch } = require('./launch-code');

module.exports = (config) =>
  withKotlinAtLaunch(withSwiftAtLaunch(config, 'setUpHttpClient'), 'setUpHttpClient');
