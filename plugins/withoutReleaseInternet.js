const withAndroidFile = require('./withAndroidFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * A build type's manifest outranks the main manifest and every library's, so release builds lose
 * the INTERNET permission while debug builds keep it for Metro.
 */
module.exports = function withoutReleaseInternet(config) {
  return withAndroidFile(config, {
    relativePath: 'app/src/release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });
};
