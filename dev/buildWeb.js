const { expo } = require('./expo');

expo(['export', '--platform', 'web', '--output-dir', 'dist', ...process.argv.slice(2)]);
