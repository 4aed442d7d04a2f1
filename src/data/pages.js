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
      'Press Add and paste a link to a channel or to any of its videos, or type its @handle or name.',
      'To bring all your subscriptions, press Import in Channels. It reads subscriptions.csv from Google Takeout, OPML, and the exports of NewPipe, FreeTube, LibreTube and Invidious.',
    ],
    [
      'Unwatched',
      'It holds every upload from a week before you followed a channel, until you have watched it. A video counts as watched in its last ten seconds. Swipe a row left to mark it and right to save it for later, or use its menu.',
      'To clear a busy day, save the videos that you want and choose “Mark all as watched” in any row’s menu. Saved videos are left alone.',
      'Shorts and members-only videos are hidden until you say otherwise in Settings. There you can also hide live streams, and mute words.',
    ],
    [
      'A channel “may have videos missing”',
      'The app says “All caught up” only when every channel has answered in full. Press the notice to see which have not, and why. It usually clears at the next refresh.',
      'In Channels, “failing” means that a feed did not answer five times running, and “gone” that YouTube says the channel no longer exists. Both keep their videos and recover by themselves if the channel comes back.',
    ],
    [
      'Leaving the app while a video plays',
      'On an iPhone or iPad the app asks the video to play on. On Android 12 and later, leaving from full screen keeps it in a small window. Android has no sound with the screen off.',
    ],
    [
      'Children',
      'A kid profile shows only the channels that you add, with no links out. Set a PIN, because a child can do the sum, and keep its recovery code somewhere else: nobody can reset a PIN for you.',
      'In Settings, open Profiles and then the child, to set a time limit, see what they watched, or block a video.',
      'The app cannot stop a child from deleting it or opening another app. Use Screen Time or Family Link for that. YouTube’s ads still play.',
    ],
    [
      'Sync and backup',
      'Sync keeps one file in your own cloud. Turn it on in Settings on each device, and where it asks, pick the same file or folder. Back up saves the same things as a file that you keep, and Restore adds them to any device.',
      'Neither carries the PIN, so set one on every device that a child uses.',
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
      'The app asks YouTube directly for feeds, thumbnails, channel pages, channel searches and the player. For lengths and missed uploads it also reads a video’s page as it opens, and a channel’s Videos and Live tabs and its list of uploads.',
      'YouTube sees those requests and your network address, and so can tell which channels this device follows and which videos it plays.',
      'The player is YouTube’s own, in its privacy-enhanced mode. It shows YouTube’s ads, may store data on the device and sends data to YouTube, in kid profiles too.',
      { text: 'Google’s privacy policy', url: PRIVACY_URL },
    ],
    [
      'A child’s record',
      'For a kid profile the app notes which videos played, when and for how long, and keeps that for 30 days. It stays on your family’s devices and in your own sync file and backups. A parent can see it, and the child cannot clear it.',
    ],
    [
      'Sync and backups',
      'If you turn sync on, profiles, channels, history and preferences are written to a readable file in your own cloud, which your cloud provider holds. A backup holds the same, and so does the copy that your phone’s own backup takes, if that is on. None has a PIN, purchase or account details.',
    ],
    [
      'The error log',
      'Unexpected errors are listed in Settings, without your PIN or viewing history. The log leaves this device only if you share it.',
    ],
    [
      'The parent check and purchases',
      'The PIN is kept only as a salted hash in the device’s keystore. Faces and fingerprints stay with the system. Apple or Google handles payment, and the app learns only whether Premium is active.',
    ],
    [
      'Deleting your data',
      'Delete a profile in Settings, or delete the app. Delete the sync file and any backups yourself.',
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
