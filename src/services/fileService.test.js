import { fileService } from './fileService';

let mockBytes;

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    assets: [{ uri: 'file:///list', file: { arrayBuffer: async () => mockBytes.buffer } }],
  }),
}));
jest.mock('expo-file-system', () => ({
  File: function File() {
    return { bytes: async () => mockBytes };
  },
}));
jest.mock('expo-sharing', () => ({}));

// The decoder that Expo gives a phone, in place of Node's.
beforeAll(() => {
  global.TextDecoder = require('expo/src/winter/TextDecoder').TextDecoder;
});

describe.each([
  ['a phone', fileService],
  ['a browser', require('./fileService.web').fileService],
])('in %s', (name, service) => {
  async function read(text, encoding) {
    mockBytes = Uint8Array.from(Buffer.from(text, encoding));
    return (await service.pick()).readText();
  }

  test('UTF-8 is read whole, U+FFFD included', async () => {
    expect(await read('\ufeffCafé \ufffd 🔥', 'utf8')).toBe('Café \ufffd 🔥');
  });

  test.each([
    ['Café,', 'latin1'],
    ['\ufeffCafe', 'utf16le'],
  ])('%s in %s is refused', (text, encoding) => expect(read(text, encoding)).rejects.toThrow('listNotUtf8'));
});
