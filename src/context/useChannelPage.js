import { useNavigation } from '@react-navigation/native';
import { useApp } from './appContext';

// A channel's page is the Feed's list narrowed to it, so that the Player, Next and the marks work there as anywhere.
export function useChannelPage() {
  const { feed, player } = useApp();
  const navigation = useNavigation();
  return {
    open(channelId, fromTab) {
      player.close();
      feed.openChannel(channelId, fromTab);
      if (fromTab) navigation.navigate('FeedTab');
    },
    close() {
      const tab = feed.store.getState().before?.tab;
      feed.closeChannel();
      if (tab && tab !== 'FeedTab') navigation.navigate(tab);
    },
  };
}
