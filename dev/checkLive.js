const path = require('node:path');
const esbuild = require('esbuild');

// Puts a dozen real answers through the app's own readers. The address has no default, so that nothing asks YouTube
// by accident.
const [address, handle = '@YouTube'] = process.argv.slice(2);
if (!/^https?:\/\//.test(address ?? '')) {
  console.error('Usage: npm run check:live -- <address, such as https://www.youtube.com> [@handle]');
  process.exit(2);
}

const { outputFiles } = esbuild.buildSync({
  entryPoints: [path.join(__dirname, 'liveChecks.js')],
  bundle: true,
  platform: 'node',
  write: false,
});
const bundle = { exports: {} };
new Function('module', 'require', outputFiles[0].text)(bundle, require);
bundle.exports.runLiveChecks(address.replace(/\/$/, ''), handle.replace(/^@/, '')).then((hasPassed) => {
  process.exitCode = hasPassed ? 0 : 1;
});
