const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');
const { mountPlatform } = require('./mountPlatform');

const DIST = path.join(__dirname, '..', 'dist');

// Serves the browser build on loopback, with `answer` behind /platform. Port 0 takes any free one.
exports.serve = (answer, port = 0) =>
  new Promise((resolve, reject) => {
    const server = http.createServer(mountPlatform(answer, sirv(DIST, { dev: true, etag: true })));
    const close = () => {
      server.closeAllConnections();
      return new Promise((closed) => server.close(closed));
    };
    server
      .on('error', reject)
      .listen(port, '127.0.0.1', () => resolve({ url: `http://127.0.0.1:${server.address().port}`, close }));
  });
