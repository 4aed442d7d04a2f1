import { FREE_CHANNELS } from '../config/limits';
import { PRIVACY_URL, TERMS_URL } from '../config/platform';

const INDEPENDENT = [
  'Independent',
  'Channel Feed Reader is not affiliated with any video platform, and is not endorsed by YouTube or Google.',
];

export const PAGES = {
  help: [
    [
      'Following a channel',
      'Press Add and paste a link to a channel or to any of its videos, or type its @handle or name. To bring all your subscriptions, download subscriptions.csv from Google Takeout and import it in Settings.',
    ],
    [
      'Unwatched',
      'It holds every upload from a week before you followed a channel, until you have watched it. A video counts as watched in its last ten seconds. Swipe a row left to mark it and right to save it for later, or use its menu.',
      'Shorts and members-only videos are hidden until you say otherwise in Settings.',
    ],
    [
      'A channel is “failing” or “gone”',
      'Failing means that its feed did not answer five times running. Gone means that YouTube says the channel no longer exists. Both keep their videos and recover by themselves if the channel comes back.',
    ],
    [
      'Children',
      'A kid profile shows only the channels that you add, with no links out. Set a PIN, because a child can do the sum, and keep its recovery code somewhere else: nobody can reset a PIN for you.',
      'The app cannot stop a child from deleting it or opening another app. Use Screen Time or Family Link for that. YouTube’s ads still play.',
    ],
    [
      'Sync',
      'Sync keeps one file in your own cloud folder. Turn it on with the same folder on each device. The PIN is not synced, so set one on every device that a child uses.',
    ],
    INDEPENDENT,
  ],
  privacy: [
    [
      'We collect nothing',
      'The app has no account, no analytics and no server of ours. Your channels, history and profiles stay on this device.',
    ],
    [
      'What YouTube sees',
      'The app asks YouTube directly for feeds, thumbnails, channel pages, channel searches and the player. YouTube sees those requests and your network address, and so can tell which channels this device follows and which videos it plays.',
      'The player is YouTube’s own, in its privacy-enhanced mode. It shows YouTube’s ads, may store data on the device and sends data to YouTube, in kid profiles too.',
      { text: 'Google’s privacy policy', url: PRIVACY_URL },
    ],
    [
      'Sync',
      'If you turn sync on, profiles, channels, history and preferences are written to a readable file in your own cloud folder, which your cloud provider holds. It has no PIN, purchase or account details.',
    ],
    [
      'The parent check and purchases',
      'The PIN is kept only as a salted hash in the device’s keystore. Faces and fingerprints stay with the system. Apple or Google handles payment, and the app learns only whether Premium is active.',
    ],
    [
      'Deleting your data',
      'Delete a profile in Settings, or delete the app. Delete the sync file from your cloud folder yourself.',
    ],
    INDEPENDENT,
  ],
  terms: [
    [
      'The videos are YouTube’s',
      'The app lists public uploads and plays them in YouTube’s embedded player. By using it you agree to YouTube’s terms. We do not host, choose or review any video, and YouTube may change or withdraw its feeds and player at any time.',
      { text: 'YouTube’s terms of service', url: TERMS_URL },
    ],
    [
      'Free and Premium',
      `The app is free for ${FREE_CHANNELS} channels and one profile, with no time limit. Premium pays for more channels, profiles and kid mode, not for videos. Subscriptions renew until you cancel in your app store account, and refunds are the store’s to give. If Premium ends, nothing is deleted.`,
    ],
    [
      'Parents',
      'Kid mode limits which channels play. It cannot judge what those channels publish or which ads YouTube shows, and it does not replace your supervision.',
    ],
    [
      'No warranty',
      'The app is provided as it is, as far as the law allows. Your statutory rights are not affected.',
    ],
    INDEPENDENT,
  ],
};
