import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { decodeList } from '../utils/lists/decodeList';

const APPLE_TYPES = {
  'text/xml': 'public.xml',
  'text/plain': 'public.plain-text',
  'application/json': 'public.json',
};

export const fileService = {
  // Gives { size, readText }, or null if cancelled. Systems have no agreed type for OPML, so any file can be picked.
  async pick() {
    const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { size: file.size, readText: async () => decodeList(await file.bytes()) };
  },
  async share(name, text, type) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: type, UTI: APPLE_TYPES[type] });
  },
};
