import { getDocumentAsync } from 'expo-document-picker';
import { MINUTE_MS } from '../config/limits';
import { decodeList } from '../utils/lists/decodeList';

export const fileService = {
  async pick() {
    const { canceled, assets } = await getDocumentAsync({ type: '*/*', base64: false });
    if (canceled) return null;
    const { file } = assets[0];
    return { size: file.size, readText: async () => decodeList(await file.arrayBuffer()) };
  },
  async share(name, text, type) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  },
};
