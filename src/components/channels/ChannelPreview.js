import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp, useAppValue } from '../../context/appContext';
import { newestFirst } from '../../rules/feed/videos';
import { ageOf, formatAge } from '../../utils/format';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Group, LinkRow, Row } from '../common/Rows';
import { VideoRow } from '../feed/VideoRow';
import { pickFolder } from './channelMenus';
import { AlsoFor } from './Siblings';

const UPLOADS_SHOWN = 5;

const styles = StyleSheet.create({ box: { gap: 16 } });

export function ChannelPreview({ profileId, preview, onFollow }) {
  const { t } = useTranslation();
  const app = useApp();
  const [folder, setFolder] = useState('');
  const [alsoFor, setAlsoFor] = useState([]);
  const isFollowed = useAppValue(({ library }) => library.follows(profileId, preview.id));
  const uploads = [...(preview.feed?.entries ?? [])].sort(newestFirst).slice(0, UPLOADS_SHOWN);
  const note = !preview.feed ? t('add.feedDown') : !uploads.length && t('add.noUploads');
  return (
    <View style={styles.box} testID="add-preview">
      <Group>
        <Row
          leading={<Avatar name={preview.title} url={preview.avatarUrl} size={56} />}
          title={preview.title}
          note={note}
        />
        {!isFollowed && (
          <LinkRow
            icon="folder-outline"
            title={t('folder.title')}
            value={folder || t('folder.none')}
            onPress={() => pickFolder(app, t, profileId, folder, setFolder)}
          />
        )}
      </Group>
      <AlsoFor profileId={profileId} chosenIds={alsoFor} onChange={setAlsoFor} />
      <Button
        testID="add-follow"
        kind={isFollowed ? 'secondary' : 'primary'}
        icon={isFollowed ? 'checkmark' : 'add'}
        title={t(isFollowed ? 'add.following' : 'add.follow')}
        onPress={() => onFollow(preview, folder, alsoFor)}
      />
      {uploads.length > 0 && (
        <Group title={t('add.latest')}>
          {uploads.map((video) => (
            <VideoRow
              key={video.id}
              video={video}
              note={formatAge(ageOf(video.publishedAt, app.services.clock.now()), t)}
            />
          ))}
        </Group>
      )}
    </View>
  );
}
