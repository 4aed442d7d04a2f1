import sortBy from 'lodash/sortBy';
import { SYNC_FILE_NAME } from '../src/config/syncLimits';
import { isPrivateRemoval } from '../src/rules/sync/edits';
import { createCloud } from './fakeCloud';
import { createPhone, settle } from './phone';

// Phones that share a cloud, each with Premium and inside Settings. None has turned sync on.
export async function devices(...names) {
  const cloud = createCloud();
  const phones = names.map((name) => createPhone({ name, cloud }));
  for (const phone of phones) {
    await phone.launch();
    await phone.buy();
    await phone.pass();
  }
  return phones;
}

export async function link(...phones) {
  for (const phone of phones) {
    await phone.pass();
    await phone.app.sync.turnOn().then(settle);
  }
  return phones;
}

export const linked = async (...names) => link(...(await devices(...names)));

export async function syncEach(...phones) {
  for (const phone of phones) await phone.app.sync.run().then(settle);
}

// Moves their clocks on, and runs no timer.
export const later = (ms, ...phones) => phones.forEach(({ clock }) => (clock.wall += ms));

export const fileOf = ({ cloud }) => cloud.files.get(SYNC_FILE_NAME);

export const liveIn = ({ app }) =>
  sortBy(
    app.records.all().filter((record) => !record.deleted && !isPrivateRemoval(record)),
    'recordId',
  );

// A profile's channels, each as "folder/name".
export const shelfOf = ({ app: { library } }, profileId = 'me') =>
  library
    .channelsOf(profileId)
    .map(
      ({ name, folderId }) =>
        `${library.foldersOf(profileId).find(({ id }) => id === folderId)?.name ?? ''}/${name}`,
    );
