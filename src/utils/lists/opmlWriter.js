import escape from 'lodash/escape';
import { channelUrl, feedPath, PLATFORM_ORIGIN } from '../../config/platform';
import { cleanLine } from '../text';

const xml = (text) => escape(cleanLine(text));

const outline = ({ id, title, customTitle }) =>
  `<outline type="rss" text="${xml(customTitle || title)}" title="${xml(title)}" ` +
  `xmlUrl="${PLATFORM_ORIGIN}${feedPath(id)}" htmlUrl="${channelUrl(id)}"/>`;

function group({ name, channels }) {
  if (!name) return channels.map((channel) => `    ${outline(channel)}`);
  return [
    `    <outline type="folder" text="${xml(name)}" title="${xml(name)}">`,
    ...channels.map((channel) => `      ${outline(channel)}`),
    '    </outline>',
  ];
}

// `groups` are { name, channels }. The channels of a group with no name go at the top level.
export const writeOpml = (title, groups) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<opml version="2.0">',
    `  <head><title>${xml(title)}</title></head>`,
    '  <body>',
    ...groups.flatMap(group),
    '  </body>',
    '</opml>',
    '',
  ].join('\n');
