import Constants from 'expo-constants';
import { PAGE_HEADERS, PLATFORM_ORIGIN } from '../config/platform';

export const endpoints = () => ({
  base: PLATFORM_ORIGIN,
  pageHeaders: PAGE_HEADERS,
  // The embed refuses to play without a referrer, and YouTube asks apps to send their id as one.
  playerOrigin: `https://${Constants.expoConfig.extra.appId.toLowerCase()}`,
});
