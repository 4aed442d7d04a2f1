import maxBy from 'lodash/maxBy';
import { useEffect } from 'react';
import { View } from 'react-native';
import { largeAvatarUrl, thumbnailUrl } from '../../config/platform';
import { useApp, useAppValue } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { Avatar } from '../common/Avatar';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';

const useStyles = makeStyles((colors) => ({
  tile: { alignItems: 'center', gap: 6, padding: 8 },
  ring: { padding: 5, borderRadius: 200, backgroundColor: colors.surface, boxShadow: colors.shadow },
}));

export function ChannelPicture({ channel, size }) {
  const styles = useStyles();
  const { access, channelInfo, feed, rowDetails, videos } = useApp();
  const url = useAppValue(() => channelInfo.get(channel.id).avatarUrl);
  // Until the channel's own picture is known, its latest video stands for it. The page with its length has both.
  const latest = useAppValue(() =>
    url ? undefined : maxBy(videos.ofChannel(channel.id).filter(access.mayPlay), 'publishedAt'),
  );
  useEffect(() => latest && rowDetails.want(latest), [rowDetails, latest]);
  const picture = url ? largeAvatarUrl(url) : latest && (latest.thumbnailUrl || thumbnailUrl(latest.id));
  return (
    <Tap
      testID={`channel-${channel.id}`}
      label={channel.name}
      onPress={() => feed.openChannel(channel.id)}
      style={styles.tile}
    >
      <View style={styles.ring}>
        <Avatar name={channel.name} url={picture} size={size} />
      </View>
      <Txt kind="strong" tone="secondary" numberOfLines={1} style={{ maxWidth: size }}>
        {channel.name}
      </Txt>
    </Tap>
  );
}
