import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MORE_TIME_SEC } from '../../config/limits';
import { CHILD_TARGET, GUTTER } from '../../config/theme';
import { useAppState } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { useIsShortWindow } from '../../context/useIsShortWindow';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Txt } from '../common/Txt';
import { LockButton } from './LockButton';

const STARS = [
  { left: '14%', top: '22%', size: 18 },
  { left: '27%', top: '52%', size: 12 },
  { left: '72%', top: '16%', size: 14 },
  { left: '82%', top: '46%', size: 20 },
];

const useStyles = makeStyles((colors) => ({
  screen: { backgroundColor: colors.childBackground },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 14, padding: GUTTER },
  beside: { flexDirection: 'row', gap: 28 },
  sky: {
    width: 260,
    height: 200,
    borderRadius: 32,
    overflow: 'hidden',
    alignItems: 'center',
    paddingTop: 34,
    backgroundColor: colors.night,
  },
  lock: { position: 'absolute', right: 8 },
  star: { position: 'absolute' },
  hill: {
    position: 'absolute',
    bottom: -150,
    width: 260,
    height: 200,
    borderRadius: 130,
    backgroundColor: colors.nightHill,
  },
  farHill: { left: 110, bottom: -136, opacity: 0.6 },
  nearHill: { left: -60 },
  words: { flexShrink: 1, maxWidth: 320, alignItems: 'center', gap: 10 },
  button: { alignSelf: 'stretch', minHeight: CHILD_TARGET },
}));

// In place of the Feed while a child has no time left. The picture says it: the day is over.
export function TimesUp() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const { isOutsideHours, canFinish, usesPictures } = useAppState(({ screenTime, access }) => ({
    usesPictures: access.usesPictures(),
    isOutsideHours: screenTime.lastAllowance()?.isOutsideHours,
    canFinish: screenTime.store.getState().stopped?.restSec > 0,
  }));
  const gift = (testID, title, params) => (
    <Button
      kind="secondary"
      icon="lock-closed-outline"
      testID={testID}
      title={title}
      onPress={() => navigation.navigate('MoreTime', params)}
      style={styles.button}
    />
  );
  return (
    <ScrollView
      testID="times-up"
      style={styles.screen}
      contentContainerStyle={[styles.content, isShort && styles.beside, { paddingTop: top + GUTTER }]}
    >
      <View style={styles.sky} aria-hidden>
        {STARS.map(({ size, ...place }) => (
          <View key={place.left} style={[styles.star, place]}>
            <Icon name="star" size={size} tone="moon" />
          </View>
        ))}
        <Icon name="moon" size={92} tone="moon" />
        <View style={[styles.hill, styles.farHill]} />
        <View style={[styles.hill, styles.nearHill]} />
      </View>
      <View style={styles.words}>
        <Txt kind="display" role="heading" isCentered>
          {t(isOutsideHours ? 'time.outsideHours' : 'time.up')}
        </Txt>
        {gift('more-time', t('time.more', { count: MORE_TIME_SEC / 60 }))}
        {canFinish && gift('finish-video', t('time.finishVideo'), { finishesVideo: true })}
      </View>
      {usesPictures && <LockButton style={[styles.lock, { top: top + 6 }]} />}
    </ScrollView>
  );
}
