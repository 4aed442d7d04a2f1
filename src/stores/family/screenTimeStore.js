import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import { AD_MAX_SEC, MINUTE_MS, MORE_TIME_SEC, RECORD_DAYS, USAGE_SAVE_EVERY_SEC } from '../../config/limits';
import { allowanceOf, dayOf, hasTimeLimit } from '../../rules/family/screenTime';
import { noteOf } from '../../rules/feed/videos';
import { memoLast } from '../../utils/memo';
import { isNumber, isText, shape } from '../../utils/validators';

// How long the active child has played today and may still play. Each device keeps its own record for each day,
// and those that sync has brought add up. `stopped` is the video that the limit last cut off.
export function createScreenTimeStore(app) {
  const { services, makeStore, makeDeviceStore, appStatus, serverClock, records, profiles, parentSession } =
    app;
  const store = makeStore({ revision: 0, stopped: null });
  const device = makeDeviceStore(
    'screenTime',
    { id: '', zoneOffsetMs: 0 },
    shape({ id: isText, zoneOffsetMs: isNumber }),
  );
  // Seconds that have been played and not yet stored: { profileId, video, sec }.
  let unsaved = null;
  // A parent's gift of the rest of one video: { videoId, untilSec }.
  let lastVideo = null;
  let cancelBoundary;

  const localNow = () => serverClock.now() + device.get().zoneOffsetMs;
  const today = () => dayOf(localNow());
  const isLimited = () => Boolean(profiles.active()?.isKid) && hasTimeLimit(profiles.preferences());
  const ownSubject = () => `${today()}-${device.get().id}`;

  function usageToday() {
    const profileId = profiles.activeId();
    const days = [...records.table('usage', profileId).values()].filter(({ day }) => day === today());
    return {
      usedSec: sumBy(days, 'sec') + (unsaved?.profileId === profileId ? unsaved.sec : 0),
      grantedUntilSec: Math.max(lastVideo?.untilSec ?? 0, ...days.map((usage) => usage.grantedUntilSec ?? 0)),
    };
  }

  // Null with no limit.
  const allowance = () =>
    isLimited() ? allowanceOf(profiles.preferences(), usageToday(), localNow()) : null;
  const allowanceAt = memoLast(allowance);
  const lastAllowance = () =>
    allowanceAt(
      profiles.active(),
      profiles.preferences(),
      records.revision('usage'),
      store.getState().revision,
    );

  // Works the allowance out again, now and when the allowed hours end.
  function review() {
    cancelBoundary?.();
    if (!isLimited()) return;
    store.setState(({ revision }) => ({ revision: revision + 1 }));
    const { forMs } = lastAllowance() ?? {};
    if (forMs > 0 && forMs <= MINUTE_MS) cancelBoundary = services.clock.after(forMs, review);
  }

  function editToday(profileId, fieldsOf) {
    const own = records.table('usage', profileId).get(ownSubject()) ?? { sec: 0, videos: {} };
    const fields = { day: today(), sec: own.sec, videos: own.videos, ...fieldsOf(own) };
    records.commit([{ kind: 'usage', profileId, subject: ownSubject(), fields }]);
  }

  function save() {
    if (!unsaved) return;
    const { profileId, video, sec } = unsaved;
    unsaved = null;
    if (!profiles.get(profileId)) return;
    serverClock.save();
    editToday(profileId, (own) => {
      const part = {
        ...noteOf(video, Math.round(serverClock.now())),
        sec: round((own.videos[video.id]?.sec ?? 0) + sec, 3),
      };
      return { sec: round(own.sec + sec, 3), videos: { ...own.videos, [video.id]: part } };
    });
  }

  // Only by YouTube's time, so that no clock on the device can clear the record.
  function forgetOldDays() {
    if (!serverClock.isFresh()) return;
    const isOld = ([, { day }]) => day <= today() - RECORD_DAYS;
    const editsOf = ({ id }) =>
      [...records.table('usage', id)]
        .filter(isOld)
        .map(([subject]) => ({ kind: 'usage', profileId: id, subject, fields: null }));
    records.commit(profiles.all().flatMap(editsOf));
  }

  const isUp = () => lastAllowance()?.leftSec === 0;
  const needsServerTime = () => isLimited() && !serverClock.isFresh();
  // The last known time may be yesterday's.
  function askIfUp() {
    const [channelId] = records.table('subscription', profiles.activeId()).keys();
    if (channelId && isUp() && needsServerTime()) serverClock.ask(channelId);
  }

  const noteZone = () => device.set({ zoneOffsetMs: services.clock.zoneOffsetMs() });
  parentSession.store.subscribe(
    ({ isPassed }, before) => isPassed && !before.isPassed && noteZone().then(review),
  );
  serverClock.store.subscribe(review);
  appStatus.store.subscribe(({ ticks }, before) => ticks !== before.ticks && review());
  profiles.onSwitch(() => {
    store.setState({ stopped: null });
    review();
  });

  return {
    store,
    today,
    localNow,
    allowance,
    lastAllowance,
    isUp,
    needsServerTime,
    review,
    save,
    count(profileId, video, sec) {
      if (unsaved && (unsaved.video.id !== video.id || unsaved.profileId !== profileId)) save();
      unsaved = { profileId, video, sec: (unsaved?.sec ?? 0) + sec };
      if (unsaved.sec >= USAGE_SAVE_EVERY_SEC) save();
      review();
    },
    noteStopped: (video, restSec) => store.setState({ stopped: { video, restSec } }),
    // The gift of a video's rest is for that video alone, and ends with it.
    endLastVideo(unlessVideoId) {
      if (lastVideo?.videoId !== unlessVideoId) lastVideo = null;
      review();
    },
    grantMoreTime: parentSession.guarded(() => {
      const grantedUntilSec = usageToday().usedSec + MORE_TIME_SEC;
      editToday(profiles.activeId(), () => ({ grantedUntilSec }));
      store.setState({ stopped: null });
    }),
    // Gives the video. There is some room for ads.
    grantRestOfVideo: parentSession.guarded(() => {
      const { video, restSec } = store.getState().stopped;
      lastVideo = { videoId: video.id, untilSec: usageToday().usedSec + restSec + AD_MAX_SEC };
      store.setState({ stopped: null });
      review();
      return video;
    }),
    afterLoad() {
      if (!device.get().id)
        device.set({ id: services.crypto.uuid(), zoneOffsetMs: services.clock.zoneOffsetMs() });
      review();
    },
    start() {
      serverClock.store.subscribe(forgetOldDays);
      appStatus.on('isForeground', true, askIfUp);
      appStatus.on('isOnline', true, askIfUp);
      askIfUp();
    },
    stop: () => cancelBoundary?.(),
  };
}
