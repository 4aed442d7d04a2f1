import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

export const cryptoService = {
  uuid: () => randomUUID(),
  randomBelow: (limit) => getRandomValues(new Uint32Array(1))[0] % limit,
  hash: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
