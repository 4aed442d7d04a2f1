import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { useApp, useAppState } from '../../context/appContext';
import { Button } from '../common/Button';
import { Group } from '../common/Rows';
import { TickRow } from '../common/TickRow';
import { Face } from '../parent/Face';

// The other children, when `profileId` is a child's.
const useSiblings = (profileId) =>
  useAppState(({ profiles }) =>
    profiles.get(profileId)?.isKid ? profiles.all().filter(({ id, isKid }) => isKid && id !== profileId) : [],
  );

export function AlsoFor({ profileId, chosenIds, onChange }) {
  const { t } = useTranslation();
  const siblings = useSiblings(profileId);
  if (!siblings.length) return null;
  return (
    <Group>
      {siblings.map((sibling) => (
        <TickRow
          key={sibling.id}
          testID={`also-${sibling.name}`}
          leading={<Face profile={sibling} size={32} />}
          title={t('add.alsoFor', { name: sibling.name })}
          isTicked={chosenIds.includes(sibling.id)}
          onChange={() => onChange(xor(chosenIds, [sibling.id]))}
        />
      ))}
    </Group>
  );
}

// A button for each other child who has channels that this one lacks.
export function SameChannelsAs({ profileId }) {
  const { t } = useTranslation();
  const { library, lookup } = useApp();
  const lackedFrom = ({ id }) =>
    library.channelsOf(id).filter((channel) => !library.follows(profileId, channel.id));
  const siblings = useSiblings(profileId);
  const offered = useAppState(() => siblings.filter((sibling) => lackedFrom(sibling).length));
  return offered.map((sibling) => (
    <Button
      key={sibling.id}
      kind="secondary"
      testID={`same-${sibling.name}`}
      icon="copy-outline"
      title={t('add.sameAs', { name: sibling.name })}
      onPress={() => lookup.followMany([profileId], lackedFrom(sibling))}
    />
  ));
}
