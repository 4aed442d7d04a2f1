const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { expo } = require('./expo');

// Checks what can be checked of the phone builds without Apple's or Google's tools: the Hermes bundles,
// and the manifest and plist that the config plugins write.
const ROOT = path.join(__dirname, '..');
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'channel-feed-reader-'));
const read = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');
const all = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

function checkBundles() {
  const out = path.join(scratch, 'bundles');
  // Hermes's compiler is published for x86 Linux only.
  const isBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
  const args = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', out];
  expo(isBytecode ? args : [...args, '--no-bytecode'], {
    cwd: ROOT,
    env: { EXPO_PUBLIC_BILLING: 'sandbox' },
  });
  for (const platform of ['ios', 'android']) {
    const folder = path.join(out, '_expo/static/js', platform);
    const names = fs.readdirSync(folder);
    assert.equal(
      names.some((name) => name.endsWith('.hbc')),
      isBytecode,
    );
    const { sources } = JSON.parse(
      read(
        folder,
        names.find((name) => name.endsWith('.map')),
      ),
    );
    const own = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(own.some((source) => source.endsWith('storeBilling.js')));
    assert.deepEqual(
      own.filter((source) => /(^|\/)(dev|test|e2e|bench)\/|sandboxBilling|\.web\.js/.test(source)),
      [],
    );
  }
}

function checkProjects(hasAudio) {
  const app = path.join(scratch, `app-${hasAudio}`);
  for (const name of ['package.json', 'app.config.js', 'assets', 'plugins'])
    fs.cpSync(path.join(ROOT, name), path.join(app, name), { recursive: true });
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(app, 'node_modules'));
  expo(['prebuild', '--no-install'], {
    cwd: app,
    env: { BACKGROUND_AUDIO: hasAudio ? 'on' : 'off', CI: '1' },
  });

  const manifest = read(app, 'android/app/src/main/AndroidManifest.xml');
  const granted = all(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*tools:node="remove")/g);
  assert.deepEqual(granted, ['BILLING', 'INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
  assert.match(manifest, /android:supportsPictureInPicture="true"/);
  // Otherwise entering PiP would make the activity again, and the player with it.
  assert.match(manifest, /android:configChanges="[^"]*smallestScreenSize/);
  assert.doesNotMatch(manifest, /ExpoVideoPlaybackService/);
  assert.match(manifest, /android:allowBackup="true"/);
  for (const [attribute, times] of [
    ['fullBackupContent', 1],
    ['dataExtractionRules', 2],
  ]) {
    const [name] = all(manifest, new RegExp(`android:${attribute}="@xml/(\\w+)"`, 'g'));
    const rules = read(app, `android/app/src/main/res/xml/${name}.xml`);
    assert.deepEqual(all(rules, /<include ([^>]*) \/>/g), Array(times).fill('domain="file" path="backup/"'));
  }
  assert.match(read(app, 'android/gradle.properties'), /AsyncStorage_db_size_in_MB=1024/);

  const plist = read(app, 'ios/ChannelFeedReader/Info.plist');
  assert.deepEqual(all(plist, /<key>(\w+)UsageDescription/g), ['NSFaceID']);
  assert.equal(/<string>audio<\/string>/.test(plist), hasAudio);
  assert.match(plist, /UIApplicationSceneManifest/);
  assert.match(read(app, 'ios/ChannelFeedReader/ChannelFeedReader.entitlements'), /CloudDocuments/);
}

try {
  [true, false].forEach(checkProjects);
  checkBundles();
  console.log('Both phone bundles export, and both native projects ask for the expected permissions only.');
} finally {
  fs.rmSync(scratch, { recursive: true, force: true });
}
