import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppValue } from '../../context/appContext';
import { Txt } from '../common/Txt';
import { ChannelPicture } from './ChannelPicture';

const SHOWN_MAX = 60;

const styles = StyleSheet.create({
  box: { gap: 4, paddingTop: 20 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', paddingTop: 8 },
});

// What a child finds in an empty Unwatched: their channels, where there is always something to watch again.
export function ChannelPictures({ title }) {
  const { t } = useTranslation();
  const channels = useAppValue(({ library, profiles }) => library.channelsOf(profiles.activeId()));
  const isFocused = useIsFocused();
  return (
    <View style={styles.box}>
      <Txt kind="heading" role="heading" isCentered>
        {title}
      </Txt>
      <Txt tone="secondary" isCentered>
        {t('empty.pickChannel')}
      </Txt>
      <View style={styles.grid}>
        {isFocused &&
          channels
            .slice(0, SHOWN_MAX)
            .map((channel) => <ChannelPicture key={channel.id} channel={channel} size={112} />)}
      </View>
    </View>
  );
}
