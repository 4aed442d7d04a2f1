import maxBy from 'lodash/maxBy';
import trimEnd from 'lodash/trimEnd';
import { withoutInvisible } from './linkParser';

const TIME = '(?:\\d{1,2}:[0-5]\\d|\\d{1,3}):[0-5]\\d';
const LINK = 'https?://[^\\s<>"\\u200b-\\u200f\\u202a-\\u202e\\u2066-\\u2069]+';
const NOT_TIME_OF_DAY = '(?! ?[ap]\\.?m\\b)';
const TOKEN = new RegExp(`(${LINK})|(?<![\\w:.])(${TIME})(?!\\w|:\\d)${NOT_TIME_OF_DAY}`, 'gi');

// Bullets, emoji, brackets and a list's own numbers may stand before a time.
const MARK = '[^\\p{L}\\p{N}]';
const LEAD = `^${MARK}*(?:\\d{1,3}(?!:\\d)${MARK}+)?`;
const END_TIME = `(?:\\s*[-–—~]\\s*${TIME})?[\\])】]?`;
const TIME_FIRST = new RegExp(`${LEAD}(${TIME})(?!\\d|:\\d)[\\])】]?${END_TIME}`, 'u');
const TIME_LAST = new RegExp(`(?<![\\d:])(${TIME})${END_TIME}$`);
const BEFORE_LABEL = /^(?:[\s\-–—:|•·►▶>]|[.*](?=\s))*/;
const AFTER_LABEL = ' \t\u00a0-–—:|[(【';

const HEADING_MAX = 40;
const HEADING_WORDS =
  /^(?:video )?(?:chapters?|time ?(?:stamps?|codes?|line)|(?:table of )?contents?|index|track ?list|kapitel|inhalt|chapitres|sommaire|cap[ií]tulos|capitoli|таймкоды|содержание|目次|チャプター)$/i;

const secondsOf = (time) => time.split(':').reduce((total, part) => total * 60 + Number(part), 0);
const isInside = (seconds, durationSec) => !durationSec || seconds <= durationSec;
const hasWords = (text) => /[\p{L}\p{N}]/u.test(text);

// A sentence's punctuation is not part of its link, nor is a bracket that the link did not open.
function trimLink(link) {
  let unopened = link.split(')').length - link.split('(').length;
  let end = link.length;
  while (".,;:!?'’]".includes(link[end - 1]) || (link[end - 1] === ')' && unopened-- > 0)) end--;
  return link.slice(0, end);
}

// `first` and `last` are the chapter that the line would be in a list with its times first, or last.
function readLine(text, index, durationSec) {
  const links = text.match(new RegExp(LINK, 'gi')) ?? [];
  const words = withoutInvisible(text.replace(new RegExp(`[(<[]?${LINK}>?`, 'gi'), '')).trim();
  function chapter(match, label) {
    const startSec = secondsOf(match[1]);
    const name = trimEnd(label.replace(BEFORE_LABEL, ''), AFTER_LABEL);
    return isInside(startSec, durationSec) ? { index, startSec, label: name } : null;
  }
  const first = words.match(TIME_FIRST);
  const last = words.match(TIME_LAST);
  return {
    text,
    links: links.map(trimLink),
    first: first && chapter(first, words.slice(first[0].length)),
    last: last && chapter(last, words.slice(0, last.index)),
  };
}

// Each 0:00 begins a list, which takes every later time that goes forward.
function listsOf(chapters) {
  const lists = [];
  for (const chapter of chapters.filter(Boolean)) {
    const list = lists[lists.length - 1];
    if (chapter.startSec === 0) lists.push([chapter]);
    else if (list && chapter.startSec > list[list.length - 1].startSec) list.push(chapter);
  }
  return lists.filter((list) => list.length >= 2);
}

function chaptersOf(lines) {
  // Sentences end in times too. Where the list is a block, one that stands alone is no part of it.
  const hasNeighbour = (index) => lines[index - 1]?.last || lines[index + 1]?.last;
  const isBlock = lines.some(({ last }, index) => last?.startSec === 0 && hasNeighbour(index));
  const timesLast = lines.map(({ last }, index) => (!isBlock || hasNeighbour(index)) && last);
  return maxBy([...listsOf(lines.map(({ first }) => first)), ...listsOf(timesLast)], 'length') ?? [];
}

function isHeading({ text, links }) {
  if (links.length || text.length > 2 * HEADING_MAX || /\d:\d/.test(text)) return false;
  const words = text.match(/\p{L}+/gu)?.join(' ') ?? '';
  return HEADING_WORDS.test(words) || (words.length <= HEADING_MAX && /[:：]$/.test(text.trim()));
}

// The description less the list and its heading. Only the links on the list's lines stay.
function linesLeft(lines, chapters) {
  const taken = new Set(chapters.map(({ index }) => index));
  const start = chapters[0]?.index ?? 0;
  const above = lines.slice(0, start).findLastIndex(({ text }) => hasWords(text));
  const headingAt = above >= 0 && isHeading(lines[above]) ? above : start;
  const left = lines.flatMap((line, index) => {
    if (taken.has(index)) return line.links.map((text) => ({ text }));
    return index >= headingAt && index < start ? [] : [line];
  });
  const isFilled = (line) => Boolean(line && withoutInvisible(line.text).trim());
  return left
    .slice(0, left.findLastIndex(isFilled) + 1)
    .filter((line, index) => isFilled(line) || isFilled(left[index - 1]));
}

function partsOf({ text, first }, durationSec) {
  const plain = (from, to) => ({ text: text.slice(from, to), ...(first && { seconds: first.startSec }) });
  const parts = [];
  let end = 0;
  for (const { 1: link, 2: time, index } of text.matchAll(TOKEN)) {
    if (time && !isInside(secondsOf(time), durationSec)) continue;
    const url = link && trimLink(link);
    const part = url ? { text: url, url } : { text: time, seconds: secondsOf(time) };
    parts.push(plain(end, index), part);
    end = index + part.text.length;
  }
  return [...parts, plain(end)];
}

function joinAlike(parts) {
  const joined = [];
  for (const part of parts.filter(({ text }) => text)) {
    const previous = joined[joined.length - 1];
    if (previous && !previous.url && !part.url && previous.seconds === part.seconds)
      previous.text += part.text;
    else joined.push(part);
  }
  return joined;
}

// Gives `chapters` as { startSec, label }, and the rest of the description as `parts`: { text }, { text, url }
// and { text, seconds }. A `durationSec` of 0 means that the length is unknown.
export function readDescription(description, durationSec) {
  const lines = description.split(/\r\n?|\n/).map((text, index) => readLine(text, index, durationSec));
  const chapters = chaptersOf(lines);
  const parts = linesLeft(lines, chapters).flatMap((line, index) => [
    { text: index ? '\n' : '' },
    ...partsOf(line, durationSec),
  ]);
  return { chapters: chapters.map(({ startSec, label }) => ({ startSec, label })), parts: joinAlike(parts) };
}
