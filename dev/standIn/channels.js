const HOUR_MS = 3600 * 1000;

// Invented channels: handle, name, hours between uploads, and titles from newest to oldest.
const CATALOGUE = [
  [
    'benchnotes',
    'Bench Notes',
    41,
    'A workbench from one sheet of plywood|Sharpening a chisel in four minutes|The joint that needs no glue|Five clamps you can make|Restoring a rusted hand plane|Why my first table wobbled',
  ],
  [
    'slowloaf',
    'Slow Loaf',
    53,
    'Rye bread for impatient people|Crème brûlée without a torch|Shaping a baguette|What went wrong with your starter|Focaccia on a weeknight|Bagels, boiled and baked',
  ],
  [
    'smallorbit',
    'Small Orbit',
    29,
    'Why the Moon looks bigger at the horizon|Finding Saturn with binoculars|A comet in thirty seconds|How we weigh a star|The night sky this month|What a black hole is not',
  ],
  [
    'tidepoolclub',
    'Tide Pool Club',
    47,
    'Meet the hermit crab|How starfish walk|An octopus opens a jar|Why the sea is salty|A day in a kelp forest|Counting seals',
  ],
  [
    'paperfox',
    'Paper Fox Crafts',
    61,
    'Fold a jumping frog|A cardboard castle with a drawbridge|One-minute paper boat|Painting with leaves|A kite that really flies|Sock puppets',
  ],
  [
    'mapsandmargins',
    'Maps & Margins',
    67,
    'The island that was never there|1984|A border through a kitchen|How the metre was measured|Lost rivers under the city|Reading an old sea chart',
  ],
  [
    'fourchords',
    'Four Chords',
    37,
    'Your first fingerpicking pattern|Barre chords that do not hurt|Tune up by ear|Writing a bridge|The blues in twelve bars|Changing strings',
  ],
  [
    'balconyfarm',
    'Balcony Farm',
    71,
    'Tomatoes in a bucket|Compost with no garden|Is it thirsty or drowning?|Herbs that survive winter|Saving seeds|A salad every week',
  ],
  [
    'plainproofs',
    'Plain Proofs',
    59,
    'Why there is no largest prime|The birthday puzzle|Pi from a pizza|Infinity comes in sizes|Bridges and graphs|Folding a pentagon',
  ],
  [
    'nightferry',
    'Night Ferry',
    83,
    'Across the fjords by mail boat|The slowest train in the Alps|Packing in one bag|A week on a canal|Sleeping on a sleeper|Walking the coast',
  ],
  [
    'repairshelf',
    'The Repair Shelf',
    43,
    'A radio that hums|New life for a dead laptop battery|Solder in a minute|Inside a forty-year-old camera|Fixing a sticky keyboard|A toaster worth saving',
  ],
  [
    'winteratlas',
    'Winter Atlas',
    900,
    'Ice roads|The last lighthouse keeper|Snow, up close|A town with no sunrise|Sled dogs in summer|Mapping a glacier',
  ],
];

const channelIdOf = (handle) => `UC${handle.padEnd(22, '0').slice(0, 22)}`;

const describe = (title) =>
  [
    `${title}, from start to finish.`,
    '',
    '0:00 Intro',
    '1:45 What you need',
    '12:30 Setup',
    '14:10 How it turned out',
    '',
    'Notes: https://example.org/notes',
  ].join('\n');

// A video's id is the first eight letters of the handle and its place in the list, such as slowloaf000.
function makeChannel({ handle, title, id = channelIdOf(handle), hoursApart = 24, titles, now }) {
  const offset = (handle.length * 3 + handle.charCodeAt(1)) % 11;
  const videos = titles.map((name, index) => ({
    id: handle.padEnd(8, '_').slice(0, 8) + String(index).padStart(3, '0'),
    title: name,
    publishedAt: now - (hoursApart > 168 ? hoursApart : 1 + offset) * HOUR_MS - index * hoursApart * HOUR_MS,
    isShort: index === 2,
    durationSec: index === 2 ? 42 : 900 + index * 137,
    description: index === 2 ? '' : describe(name),
  }));
  return { id, handle, title, videos };
}

function inventChannels(now) {
  const channels = CATALOGUE.map(([handle, title, hoursApart, titles]) =>
    makeChannel({ handle, title, hoursApart, titles: titles.split('|'), now }),
  );
  const troubled = (handle, title, trouble) => ({
    ...makeChannel({ handle, title, titles: ['The last upload'], now }),
    ...trouble,
  });
  return [
    ...channels,
    troubled('closeddown', 'Closed Down', { feed: 404, isDead: true }),
    troubled('neveranswers', 'Never Answers', { feed: 'hang' }),
  ];
}

module.exports = { channelIdOf, inventChannels, makeChannel };
