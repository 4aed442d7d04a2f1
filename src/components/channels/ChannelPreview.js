import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp, useAppValue } from '../../context/appContext';
import { newestFirst } from '../../rules/videos';
import { ageOf, formatAge } from '../../utils/format';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Group, LinkRow, Row } from '../common/Rows';
import { Thumbnail } from '../feed/Thumbnail';
import { pickFolder } from './channelActions';

const UPLOADS_SHOWN = 5;

const styles = StyleSheet.create({ box: { gap: 16 }, picture: { width: 96 } });

export function ChannelPreview({ profileId, preview, onFollow }) {
  const { t } = useTranslation();
  const app = useApp();
  const [folder, setFolder] = useState('');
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
      <Button
        testID="add-follow"
        kind={isFollowed ? 'secondary' : 'primary'}
        icon={isFollowed ? 'checkmark' : 'add'}
        title={t(isFollowed ? 'add.following' : 'add.follow')}
        onPress={() => onFollow(folder)}
      />
      {uploads.length > 0 && (
        <Group title={t('add.latest')}>
          {uploads.map((video) => (
            <Row
              key={video.id}
              leading={<Thumbnail video={video} style={styles.picture} />}
              title={video.title}
              note={formatAge(ageOf(video.publishedAt, app.services.clock.now()), t)}
            />
          ))}
        </Group>
      )}
    </View>
  );
}
