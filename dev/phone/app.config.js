const appConfig = require('@kezek/app/app.config');

// Its own application id, so that a development build installs beside the released app.
module.exports = {
  ...appConfig,
  name: 'Kezek Dev',
  ios: { ...appConfig.ios, bundleIdentifier: `${appConfig.ios.bundleIdentifier}.dev` },
  android: { ...appConfig.android, package: `${appConfig.android.package}.dev` },
};
