// Images bypass fetch's options, so cookies and the disk cache are turned off in the native clients.
const { withKotlinAtLaunch, withSwiftAtLaunch } = require('./launch-code');

module.exports = (config) =>
  withKotlinAtLaunch(withSwiftAtLaunch(config, 'makeHttpAnonymous'), 'makeHttpAnonymous');
