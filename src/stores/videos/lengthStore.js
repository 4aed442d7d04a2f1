import isMatch from 'lodash/isMatch';
import partition from 'lodash/partition';
import without from 'lodash/without';
import { GUESSES_KEPT } from '../../config/limits';
import { isSameLength } from '../../rules/player/samples';
import { undoOf } from '../../rules/sync/edits';
import { isNumber, isText, listOf, optional, shape } from '../../utils/validators';

const isGuess = optional(shape({ durationSec: isNumber, stamp: isNumber }));
const isGuesses = shape({
  guesses: listOf(
    shape({ profileId: isText, videoId: isText, beforeSec: isNumber, watched: isGuess, position: isGuess }),
  ),
});

// Videos' lengths, and the marks and places that this device stored on a guess at one. Each guess notes the duration
// that it rested on and its record's stamp, so one that was changed since, by hand or by sync, is never taken back.
export function createLengthStore({ makeDeviceStore, records, videos, marks }) {
  const saved = makeDeviceStore('guesses', { guesses: [] }, isGuesses, { isQuiet: true });

  const stampOf = (kind, profileId, videoId) => records.table(kind, profileId).get(videoId)?.modifiedAt ?? 0;
  const isUnchanged = (guess, kind) =>
    guess?.[kind]?.stamp === stampOf(kind, guess?.profileId, guess?.videoId);
  const guessOf = (profileId, id) =>
    saved.get().guesses.find((guess) => guess.profileId === profileId && guess.videoId === id);

  function takeBack(guess, lengthSec) {
    const isWrong = (kind) => isUnchanged(guess, kind) && !isSameLength(lengthSec, guess[kind].durationSec);
    // A mark by hand also clears the place, which then looks like the guess's own clearing.
    const isMarked = marks.stateOf({ id: guess.videoId }, guess.profileId).watched && !isWrong('watched');
    const isCleared = guess.position?.stamp === 0;
    const { profileId, videoId } = guess;
    if (isWrong('position') && !(isCleared && isMarked))
      marks.write(profileId, { id: videoId }, { positionSec: guess.beforeSec });
    if (isWrong('watched')) records.commit([undoOf({ kind: 'watched', profileId, subject: videoId })]);
  }

  const change = (channelId, changeOf) =>
    videos.update(channelId, (known) =>
      known.flatMap((video) => {
        const fields = changeOf(video);
        return fields && !isMatch(video, fields) ? [{ ...video, ...fields }] : [];
      }),
    );

  return {
    hasGuessedPlace: (profileId, id) => isUnchanged(guessOf(profileId, id), 'position'),

    // Stores a mark or a place that rests on a guessed duration.
    writeGuess(profileId, video, values, durationSec) {
      const before = guessOf(profileId, video.id);
      const beforeSec = isUnchanged(before, 'position')
        ? before.beforeSec
        : marks.stateOf(video, profileId).positionSec;
      marks.write(profileId, video, values);
      const noteOf = (kind) => ({ [kind]: { durationSec, stamp: stampOf(kind, profileId, video.id) } });
      const guess = {
        ...before,
        ...{ profileId, videoId: video.id, beforeSec },
        ...(values.watched && noteOf('watched')),
        ...(values.positionSec !== undefined && noteOf('position')),
      };
      saved.set({ guesses: [guess, ...without(saved.get().guesses, before)].slice(0, GUESSES_KEPT) });
    },

    setUnconfirmed: ({ channelId, id }, durationSec) =>
      change(channelId, (video) => video.id === id && !video.isLengthConfirmed && { durationSec }).then(
        videos.publish,
      ),

    // `lengths` maps some of a channel's video ids to their true lengths. `fields` are stored with each.
    confirm(channelId, lengths, fields) {
      const [settled, guesses] = partition(saved.get().guesses, ({ videoId }) => lengths.has(videoId));
      settled.forEach((guess) => takeBack(guess, lengths.get(guess.videoId)));
      if (settled.length) saved.set({ guesses });
      const changeOf = ({ id }) =>
        lengths.has(id) && { durationSec: lengths.get(id), isLengthConfirmed: true, ...fields };
      return change(channelId, changeOf).then(videos.publish);
    },
  };
}
