import { Problem } from '../problem';

export function decodeList(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Problem('listNotUtf8');
  }
}
