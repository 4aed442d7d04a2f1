import { Problem } from '../problem';
import { isObject, isText, parseJson } from '../validators';
import { refuseDeepList, refuseManyEntries, refuseManyPieces } from './listGuards';

const FREETUBE_MAIN_PROFILE = 'allChannels';
// An object, a list, or a comma that no field's name follows.
const ITEM = /[[{]|,(?!\s*"\w+":)/;

const firstText = (...values) => values.find((value) => isText(value) && value) ?? '';
const firstList = (...values) => values.find(Array.isArray);

// FreeTube writes one value a line and the others one in all. Brackets part both, indented or not.
function valuesOf(text) {
  const sources = [];
  let start = 0;
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const mark = text[index];
    if (mark === '\\') index++;
    else if (mark === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (mark === '{' || mark === '[') refuseDeepList(++depth);
    else if ((mark === '}' || mark === ']') && --depth === 0) {
      sources.push(text.slice(start, index + 1));
      start = index + 1;
    }
  }
  refuseManyEntries(sources.length);
  if (text.slice(start).trim()) throw new Problem('listBrokenJson');
  return sources.map((source) => {
    const value = parseJson(source);
    if (!value) throw new Problem('listBrokenJson');
    return value;
  });
}

// In Takeout's JSON, `snippet.channelId` is the person's own channel.
function channelOf(item) {
  if (!isObject(item)) return { address: firstText(item), title: '' };
  const { snippet } = item;
  return {
    address: firstText(snippet?.resourceId?.channelId, item.channelId, item.url, item.id),
    title: firstText(snippet?.title, item.name),
  };
}

// These apps list a channel once, and again in each of its groups. Its first group becomes its folder.
function entriesOf(subscriptions, groups) {
  refuseManyEntries(groups.reduce((count, { members }) => count + members.length, subscriptions.length));
  const listed = subscriptions.map(channelOf);
  const known = new Set(listed.map(({ address }) => address));
  const folders = new Map();
  for (const { name, members } of groups) {
    for (const member of members.map(channelOf)) {
      if (!folders.has(member.address)) folders.set(member.address, name);
      if (!known.has(member.address)) listed.push(member);
      known.add(member.address);
    }
  }
  return listed
    .filter(({ address, title }) => address || title)
    .map(({ address, title }) => ({ addresses: [address], title, folder: folders.get(address) }));
}

const groupOf = (group) => ({
  name: firstText(group.groupName, group.name),
  members: firstList(group.channels, group.subscriptions) ?? [],
});

// FreeTube's database appends each change, so a profile's last line stands.
function readFreeTube(records) {
  const latest = new Map(records.map((record) => [record._id, record]));
  const profiles = [...latest.values()].filter((profile) => !profile.$$deleted);
  const main = profiles.find((profile) => profile._id === FREETUBE_MAIN_PROFILE);
  return entriesOf(
    firstList(main?.subscriptions) ?? [],
    profiles.filter((profile) => profile !== main).map(groupOf),
  );
}

const subscriptionsOf = (backup) => firstList(backup.subscriptions, backup.localSubscriptions);
const groupsOf = (backup) => (firstList(backup.groups, backup.channelGroups) ?? []).filter(isObject);

// The exports of FreeTube; of NewPipe, LibreTube and Invidious; and Takeout's older subscriptions.json.
export function parseJsonList(text) {
  refuseManyPieces(text, ITEM);
  const values = valuesOf(text).flat();
  refuseManyEntries(values.length);
  const records = values.filter(isObject);
  const backups = records.filter(subscriptionsOf);
  if (backups.some((backup) => backup._id)) return readFreeTube(records);
  if (backups.length)
    return entriesOf(backups.flatMap(subscriptionsOf), backups.flatMap(groupsOf).map(groupOf));

  const subscriptions = records.filter((record) => record.snippet?.resourceId?.channelId);
  if (!subscriptions.length) throw new Problem('listUnknown');
  return entriesOf(subscriptions, []);
}
