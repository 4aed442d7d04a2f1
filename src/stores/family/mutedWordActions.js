import { MUTED_PHRASE_MAX } from '../../config/limits';
import { byName } from '../../rules/feed/feedList';
import { mutedKeyOf } from '../../rules/feed/mutedWords';
import { memoLast } from '../../utils/memo';
import { cleanLine, hashOf, lengthOf } from '../../utils/text';

// A profile's muted words. They are set behind the parent check, so a child's are a parent's.
export function createMutedWordActions({ records, parentSession }) {
  const listAt = memoLast((profileId) =>
    byName([...records.table('muted', profileId)].map(([id, { text }]) => ({ id, name: text }))),
  );
  const edit = (profileId, subject, fields) =>
    records.commit([{ kind: 'muted', profileId, subject, fields }]);
  return {
    of: (profileId) => listAt(profileId, records.revision('muted')),
    // Gives 'saved', 'refused' or the code of what is wrong with the phrase.
    add: parentSession.guarded((profileId, phrase) => {
      const [text, key] = [cleanLine(phrase), mutedKeyOf(phrase)];
      if (!key) return 'noWord';
      if (lengthOf(text) > MUTED_PHRASE_MAX) return 'nameTooLong';
      // The id follows from the words, so that two devices which add the same ones agree.
      edit(profileId, String(hashOf(key)), { text });
      return 'saved';
    }),
    remove: parentSession.guarded((profileId, id) => edit(profileId, id, null)),
  };
}
