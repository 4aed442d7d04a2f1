import { FOLDER_NAME_MAX } from '../../config/limits';
import { hidesStreams } from '../../rules/family/access';
import { cleanLine } from '../../utils/text';

function askFolderName({ channels, overlay }, t, profileId, folder) {
  return overlay.ask({
    icon: 'folder-outline',
    title: t(folder ? 'folder.rename' : 'folder.new'),
    input: {
      label: t('folder.name'),
      value: folder?.name,
      faultOf(name) {
        const fault = channels.folderFault(profileId, name, folder?.id);
        return fault && t(`fault.${fault}`, { max: FOLDER_NAME_MAX });
      },
    },
    buttons: [{ title: t('common.save') }],
  });
}

// Calls `choose` with a folder's name, which may be a new one, or with '' for none.
export function pickFolder(app, t, profileId, current, choose) {
  const names = ['', ...app.library.foldersOf(profileId).map(({ name }) => name)];
  app.overlay.showSheet({
    title: t('folder.title'),
    options: [
      ...names.map((name) => ({
        icon: name ? 'folder-outline' : 'remove-outline',
        title: name || t('folder.none'),
        isSelected: name === current,
        onPress: () => choose(name),
      })),
      {
        icon: 'add',
        title: t('folder.new'),
        onPress: () => askFolderName(app, t, profileId).then((name) => name && choose(cleanLine(name))),
      },
    ],
  });
}

export async function createFolder(app, t, profileId) {
  const name = await askFolderName(app, t, profileId);
  if (name) app.channels.createFolder(profileId, name);
}

export async function offerImport({ overlay, transfer }, t, profileId) {
  const buttons = [{ testID: 'import-pick', title: t('import.pick'), value: true }];
  const question = {
    icon: 'download-outline',
    title: t('import.title'),
    text: `${t('import.note')}\n\n${t('import.steps')}`,
    buttons,
  };
  if (await overlay.ask(question)) transfer.importInto(profileId);
}

export const confirmDanger = (overlay, { title, text, action }) =>
  overlay.ask({
    icon: 'trash-outline',
    title,
    text,
    buttons: [{ kind: 'danger', testID: 'confirm', title: action, value: true }],
  });

export function showFolderMenu(app, t, profileId, folder) {
  async function rename() {
    const name = await askFolderName(app, t, profileId, folder);
    if (name) app.channels.renameFolder(profileId, folder.id, name);
  }
  async function remove() {
    const question = {
      title: t('common.deleteNamed', { name: folder.name }),
      text: t('folder.deleteText'),
      action: t('folder.delete'),
    };
    if (await confirmDanger(app.overlay, question)) app.channels.deleteFolder(profileId, folder.id);
  }
  app.overlay.showSheet({
    title: folder.name,
    options: [
      { icon: 'pencil-outline', title: t('folder.rename'), onPress: rename },
      { icon: 'trash-outline', tone: 'danger', title: t('folder.delete'), onPress: remove },
    ],
  });
}

// `first` are options to put before the channel's own.
export function showChannelMenu(app, t, profileId, channel, first = []) {
  const { channels, library, overlay, profiles } = app;
  const preferences = profiles.preferencesFor(profileId);
  const hides = hidesStreams(library.subscriptionsOf(profileId).get(channel.id), preferences);
  const toggleStreams = () =>
    channels.setHidesStreams(profileId, channel.id, !hides === preferences.hideStreams ? null : !hides);
  async function rename() {
    const input = { label: t('channels.name'), value: channel.name };
    const name = await overlay.ask({
      icon: 'pencil-outline',
      title: t('channels.rename'),
      text: t('channels.renameText', { title: channel.title }),
      input,
      buttons: [{ title: t('common.save') }],
    });
    if (name !== undefined) channels.rename(profileId, channel.id, name === channel.title ? '' : name);
  }
  function move() {
    const current = library.foldersOf(profileId).find(({ id }) => id === channel.folderId)?.name ?? '';
    pickFolder(app, t, profileId, current, (name) => channels.moveTo(profileId, channel.id, name));
  }
  async function unfollow() {
    const losses = channels.lossesOf(profileId, channel.id);
    const text = t(
      losses.later || losses.history ? 'channels.unfollowLosses' : 'channels.unfollowText',
      losses,
    );
    const question = {
      title: t('channels.unfollowNamed', { name: channel.name }),
      text,
      action: t('channels.unfollow'),
    };
    if (await confirmDanger(overlay, question)) channels.unfollow(profileId, channel.id);
  }
  overlay.showSheet({
    title: channel.name,
    options: [
      ...first,
      { icon: 'pencil-outline', title: t('channels.rename'), onPress: rename },
      { icon: 'folder-outline', title: t('channels.move'), onPress: move },
      {
        testID: 'menu-streams',
        icon: 'radio-outline',
        title: t(hides ? 'channels.showStreams' : 'channels.hideStreams'),
        onPress: toggleStreams,
      },
      { icon: 'trash-outline', tone: 'danger', title: t('channels.unfollow'), onPress: unfollow },
    ],
  });
}
