import escape from 'lodash/escape';

const paragraph = (item) =>
  item.url
    ? `<p><a href="${escape(item.url)}" target="_blank" rel="noreferrer">${escape(item.text)}</a></p>`
    : `<p>${escape(item)}</p>`;

// `sections` are [heading, ...paragraphs], a paragraph being text or { text, url }.
export const buildInfoPage = (title, sections, colors) => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<style>
body { font: 16px/1.5 system-ui, sans-serif; font: -apple-system-body; max-width: 608px; margin: 0 auto; padding: 0 16px 32px; }
body { color: ${colors.text}; background: ${colors.background}; }
h2 { font-size: 1.15em; margin: 1.4em 0 0.3em; }
p { margin: 0.5em 0; }
a { color: ${colors.accent}; display: inline-block; padding: 10px 0; }
</style></head>
<body><main>${sections.map(([heading, ...items]) => `<h2>${escape(heading)}</h2>${items.map(paragraph).join('')}`).join('\n')}</main></body></html>`;
