import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, TARGET } from '../../config/theme';
import { useApp, useAppState, useAppValue } from '../../context/appContext';
import { formatLength } from '../../utils/format';
import { Button } from '../common/Button';
import { Txt } from '../common/Txt';

const styles = StyleSheet.create({
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER + 4,
    paddingRight: 8,
  },
  text: { flex: 1 },
});

const Line = ({ text, action }) => (
  <View style={styles.line}>
    <Txt kind="note" tone="secondary" testID="list-line" aria-live="polite" style={styles.text}>
      {text}
    </Txt>
    {action && <Button kind="plain" {...action} />}
  </View>
);

function Matches() {
  const { t } = useTranslation();
  const { feed, search } = useApp();
  const { count, more } = useAppState(() =>
    search.store.getState().isScanning ? {} : { count: feed.matchCount(), more: feed.matchesOnlyInAll() },
  );
  const seeAll = count > 0 &&
    more > 0 && { title: t('search.moreInAll', { count: more }), onPress: feed.showAll };
  return (
    <Line text={count === undefined ? t('search.scanning') : t('search.count', { count })} action={seeAll} />
  );
}

function SavedTotal() {
  const { t } = useTranslation();
  const { feed, marks, profiles } = useApp();
  const { sec, unknown, canTidy } = useAppState(() => ({
    sec: sumBy(feed.shown(), 'durationSec'),
    unknown: feed.shown().filter((video) => !video.durationSec).length,
    canTidy: !profiles.isChild() && feed.shown().some((video) => marks.stateOf(video).watched),
  }));
  const key = !unknown ? 'later.total' : sec ? 'later.totalPartly' : 'later.totalUnknown';
  const tidy = canTidy && {
    testID: 'later-tidy',
    title: t('later.removeWatched'),
    onPress: () => marks.removeWatchedFromLater(feed.shown()),
  };
  return <Line text={t(key, { time: formatLength(sec, t), unknown })} action={tidy} />;
}

function HistoryLine() {
  const { t } = useTranslation();
  const { feed, marks } = useApp();
  const clear = () => (feed.folderId() ? marks.removeFromHistory(feed.shown()) : marks.clearHistory());
  return (
    <Line
      text={t('history.order')}
      action={{ testID: 'history-clear', title: t('history.clear'), onPress: clear }}
    />
  );
}

const LINES = { search: Matches, later: SavedTotal, history: HistoryLine };

// One line about the list as a whole, where there is something to say.
export function ListLine() {
  const name = useAppValue(({ feed, search, profiles }) => {
    if (search.isOn()) return 'search';
    const hasLine = feed.view() === 'later' || (feed.view() === 'history' && !profiles.isChild());
    return hasLine && feed.shown().length > 0 && feed.view();
  });
  const Chosen = LINES[name];
  return Chosen ? <Chosen /> : null;
}
