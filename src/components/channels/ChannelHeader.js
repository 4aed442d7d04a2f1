import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp, useAppState } from '../../context/appContext';
import { useBack } from '../../context/useBack';
import { useChannelPage } from '../../context/useChannelPage';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/Button';
import { HeaderBar } from '../common/Screen';
import { Txt } from '../common/Txt';
import { markAllOption } from '../feed/videoMenus';
import { showChannelMenu } from './channelMenus';

const styles = StyleSheet.create({ back: { marginLeft: -12 }, words: { flex: 1, paddingLeft: 8 } });

// The top of one channel's list.
export function ChannelHeader() {
  const { t } = useTranslation();
  const app = useApp();
  const page = useChannelPage();
  const { channel, url, count, isChild, isPlaying } = useAppState(
    ({ feed, library, profiles, channelInfo, views, player }) => {
      const { channelId } = feed.store.getState();
      return {
        channel: library.channelsOf(profiles.activeId()).find(({ id }) => id === channelId),
        url: channelInfo.get(channelId).avatarUrl,
        count: views.unwatchedCountOf(channelId),
        isChild: profiles.isChild(),
        isPlaying: Boolean(player.store.getState().playSession),
      };
    },
  );
  useBack(useIsFocused() && !isPlaying, page.close);
  if (!channel) return null;

  const showOptions = () =>
    showChannelMenu(app, t, app.profiles.activeId(), channel, [markAllOption(app, t)]);
  return (
    <HeaderBar>
      <IconButton
        testID="back"
        icon="chevron-back"
        label={t('common.back')}
        onPress={page.close}
        style={styles.back}
      />
      <Avatar name={channel.name} url={url} size={36} />
      <View style={styles.words} testID="open-channel">
        <Txt kind="label" role="heading" numberOfLines={1}>
          {channel.name}
        </Txt>
        <Txt kind="small" tone="secondary">
          {t('channels.unwatched', { count })}
        </Txt>
      </View>
      {!isChild && (
        <IconButton
          testID="open-channel-options"
          icon="ellipsis-horizontal"
          caption={t('channels.options')}
          onPress={showOptions}
        />
      )}
    </HeaderBar>
  );
}
