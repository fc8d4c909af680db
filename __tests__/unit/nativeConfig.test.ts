import { AndroidConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const projectRoot = path.resolve(__dirname, '../..');
let outputDirectory;

/** Prebuild only generates text from Expo's bundled template, so it needs no native SDK. */
beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'leeward-prebuild-'));
  for (const name of ['app.json', 'package.json', 'plugins', 'assets/images'])
    fs.cpSync(path.join(projectRoot, name), getOutputPath(name), { recursive: true });
  fs.symlinkSync(path.join(projectRoot, 'node_modules'), getOutputPath('node_modules'), 'junction');
  const templatePath = path.join(projectRoot, 'node_modules/expo/template.tgz');
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--template', templatePath], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

function getOutputPath(relativePath) {
  return path.join(outputDirectory, relativePath);
}

function readOutput(relativePath) {
  return fs.readFileSync(getOutputPath(relativePath), 'utf8');
}

function readAndroidXml(relativePath) {
  return XML.parseXMLAsync(readOutput(`android/app/src/${relativePath}`));
}

async function getPermissions(sourceSet) {
  const { manifest } = await readAndroidXml(`${sourceSet}/AndroidManifest.xml`);
  const attributes = manifest['uses-permission'].map(({ $ }) => $);
  const getNames = (isRemoved) =>
    attributes
      .filter((attribute) => (attribute['tools:node'] === 'remove') === isRemoved)
      .map((attribute) => attribute['android:name'].replace('android.permission.', ''))
      .sort();
  return { requested: getNames(false), removed: getNames(true) };
}

describe('Android', () => {
  test('backup is off, and the extraction rules apply', async () => {
    const manifest = await readAndroidXml('main/AndroidManifest.xml');
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all app data', async (section) => {
    const rules = await readAndroidXml('main/res/xml/data_extraction_rules.xml');
    expect(rules['data-extraction-rules'][section]).toEqual([
      {
        exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
          $: { domain, path: '.' },
        })),
      },
    ]);
  });

  test('the AsyncStorage cap is raised', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });

  test('the main manifest requests only the expected permissions', async () => {
    expect((await getPermissions('main')).requested).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  // Android 14 crashes at launch without DETECT_SCREEN_CAPTURE, so it must stay off this list.
  test('microphone, storage, media and overlay permissions are removed', async () => {
    expect((await getPermissions('main')).removed).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each([
    ['release', ['INTERNET']],
    ['debug', []],
  ])('%s builds remove %j', async (buildType, expectedPermissions) => {
    expect((await getPermissions(buildType)).removed).toEqual(expectedPermissions);
  });
});

describe('iOS', () => {
  test('Face ID has its text', () => {
    expect(readOutput('ios/Leeward/Info.plist')).toMatch(
      /<key>NSFaceIDUsageDescription<\/key>\s*<string>Leeward uses Face ID to unlock\.</,
    );
  });

  test.each(['NSMicrophoneUsageDescription', 'UIBackgroundModes', 'UIFileSharingEnabled'])(
    'Info.plist has no %s',
    (key) => expect(readOutput('ios/Leeward/Info.plist')).not.toContain(key),
  );

  test('there is no push entitlement', () => {
    expect(readOutput('ios/Leeward/Leeward.entitlements')).not.toContain('aps-environment');
  });
});
