import { HOUR_MS } from '../src/config/limits';
import { settle } from './phone';

let serial = 0;

// Puts a video at the top of one of the stand-in's channels, and gives it.
export function upload(phone, handle, fields) {
  const video = {
    id: `up${String(serial++).padStart(9, '0')}`,
    title: 'New',
    description: 'About it.',
    publishedAt: phone.standIn.now(),
    durationSec: 600,
    ...fields,
  };
  const { videos } = phone.standIn.channel(handle);
  videos.unshift(video);
  videos.sort((a, b) => b.publishedAt - a.publishedAt);
  return video;
}

// Uploads that come `apartMs` after each other, while the app does nothing.
export const burst = (phone, handle, count, fields, apartMs = HOUR_MS) =>
  Array.from({ length: count }, () => {
    phone.clock.wall += apartMs;
    return upload(phone, handle, fields);
  });

// How many requests `action` causes whose path holds `text`.
export async function countRequests(phone, text, action = () => phone.app.refresh.run()) {
  phone.standIn.requests.length = 0;
  await action();
  await settle();
  return phone.standIn.requests.filter((path) => path.includes(text)).length;
}

export const markAll = ({ app }) => app.marks.setWatched(app.views.unwatched(), true);
export const doubtsOf = ({ app }) => app.doubts.list().map(({ name, cause }) => `${name}: ${cause}`);
