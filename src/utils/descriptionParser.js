const TIME = '(?:\\d{1,2}:[0-5]\\d|\\d{1,3}):[0-5]\\d';
const TOKEN = new RegExp(
  `(https?://[^\\s<>"]+)|(^|[^\\w:.])(${TIME})(?!\\w|:\\d| ?[ap]\\.?m\\b\\.?(?:$|[^a-z]))`,
  'gim',
);
const EDGE = '[\\s\\-–—:|•·*►▶>.]*';
const TIME_FIRST = new RegExp(
  `^${EDGE}[[(]?(${TIME})(?![\\d]|:\\d)[\\])]?(?:\\s*[-–]\\s*${TIME})?${EDGE}(.*)$`,
);
const TIME_LAST = new RegExp(`^(.*?[^\\d:])[[(]?(${TIME})[\\])]?$`);
const LINE_MAX = 300;

const secondsOf = (time) => time.split(':').reduce((total, part) => total * 60 + Number(part), 0);

function trimLink(link) {
  const trimmed = link.replace(/[.,;:!?'’\]]+$/, '');
  return trimmed.endsWith(')') && !trimmed.includes('(') ? trimLink(trimmed.slice(0, -1)) : trimmed;
}

const isInside = (seconds, durationSec) => !durationSec || seconds <= durationSec;

// Splits a description into { text }, { text, url } and { text, seconds }. Joined, the texts are the description.
export function splitDescription(description, durationSec) {
  const parts = [];
  let end = 0;
  for (const match of description.matchAll(TOKEN)) {
    const [, link, before = '', time] = match;
    const part = link
      ? { text: trimLink(link), url: trimLink(link) }
      : { text: time, seconds: secondsOf(time) };
    if (time && !isInside(part.seconds, durationSec)) continue;
    const start = match.index + before.length;
    parts.push({ text: description.slice(end, start) }, part);
    end = start + part.text.length;
  }
  return [...parts, { text: description.slice(end) }].filter((part) => part.text);
}

function chapterOf(line) {
  const first = line.match(TIME_FIRST);
  if (first) return { startSec: secondsOf(first[1]), label: first[2], isTimeFirst: true };
  const last = line.match(TIME_LAST);
  return last && { startSec: secondsOf(last[2]), label: last[1].replace(/^[\s•*-]+|[\s\-–—:|[(]+$/g, '') };
}

export function parseChapters(description, durationSec) {
  const lines = description
    .split(/\r?\n/)
    .map((line) => chapterOf(line.trim().slice(0, LINE_MAX)))
    .filter(Boolean);
  const start = lines.findIndex((line) => line.startSec === 0);
  // A sentence that happens to end in a time may come before the list. A line that starts with one may not.
  if (start < 0 || lines.slice(0, start).some((line) => line.isTimeFirst)) return [];
  const chapters = [];
  for (const { startSec, label } of lines.slice(start)) {
    const follows = !chapters.length || startSec > chapters[chapters.length - 1].startSec;
    if (follows && isInside(startSec, durationSec)) chapters.push({ startSec, label });
  }
  return chapters.length >= 2 ? chapters : [];
}
