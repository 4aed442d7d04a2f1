import { File, Paths } from 'expo-file-system';

// iOS backs up the documents folder, and plugins/withBackupRules.js has Android back up this part of it.
const fileAt = (name) => new File(Paths.document, 'backup', name);
const move = (from, to) => fileAt(from).move(fileAt(to), { overwrite: true });

export const systemBackupService = {
  has: async (name) => fileAt(name).exists,
  read: (name) => fileAt(name).text(),
  // A kill in mid-write must not leave half a copy.
  async write(name, text) {
    const draft = fileAt('draft');
    draft.create({ intermediates: true, overwrite: true });
    draft.write(text);
    await move('draft', name);
  },
  move,
  remove: async (name) => fileAt(name).delete(),
};
