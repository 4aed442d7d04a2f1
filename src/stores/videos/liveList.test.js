import * as fc from 'fast-check';
import { PATCH_MAX } from '../../config/limits';
import { newestFirst } from '../../rules/feed/videos';
import { joinLists } from '../../utils/joinLists';
import { isSamePlace, liveFilter, liveGroups, patch } from './liveList';

const video = fc.record({
  id: fc.constantFrom(...'abcdef'),
  channelId: fc.constantFrom('x', 'y'),
  publishedAt: fc.nat(3),
  isShort: fc.boolean(),
});
const step = fc.record({
  put: fc.array(video, { maxLength: 4 }),
  drop: fc.array(video, { maxLength: 4 }),
  isRead: fc.boolean(),
});

test('patched lists, and what is derived from them, equal those worked out afresh', () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
      const [keptIn, groupsIn] = [liveFilter(), liveGroups()];
      const keeps = ({ isShort }) => !isShort;
      const channelOf = ({ channelId }) => channelId;
      let truth = [];
      let list = [];
      for (const { put, drop, isRead } of steps) {
        for (const one of [...drop, ...put]) {
          truth = truth.filter((other) => !isSamePlace(other, one));
          if (put.includes(one)) truth.push(one);
        }
        list = patch(list, [...put, ...drop], (one) => truth.find((other) => isSamePlace(other, one)));
        expect(list).toEqual([...truth].sort(newestFirst));
        if (!isRead) continue;
        const kept = keptIn(list, keeps);
        expect(kept).toEqual(list.filter(keeps));
        for (const id of 'xy')
          expect(groupsIn(kept, channelOf).get(id) ?? []).toEqual(kept.filter((one) => one.channelId === id));
      }
    }),
    { seed: 11, numRuns: 200 },
  );
});

test('a rule is asked about the touched videos alone, until they are too many', () => {
  const list = Array.from({ length: 1000 }, (item, index) => ({ id: '', publishedAt: -index }));
  const hidden = new Set();
  const keeps = jest.fn((one) => !hidden.has(one));
  const keptIn = liveFilter();
  function hide(videos) {
    videos.forEach((one) => hidden.add(one));
    keeps.mockClear();
    return [keptIn(list, keeps, videos).length, keeps.mock.calls.length];
  }
  expect([hide([]), hide([list[500]]), hide([]), hide(list.slice(0, PATCH_MAX + 1))]).toEqual([
    [1000, 1000],
    [999, 1],
    [999, 0],
    [998 - PATCH_MAX, 1000],
  ]);
});

test('more pieces than a call can take are joined in order', () => {
  const numbers = Array.from({ length: 200000 }, (item, index) => index);
  expect(joinLists(numbers.map((number) => [number])).join()).toBe(numbers.join());
});
