import mapValues from 'lodash/mapValues';
import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { ACCENT_NAMES, paletteFor } from '../config/theme';
import { useAppValue } from './appContext';

const LookContext = createContext(paletteFor('light', ACCENT_NAMES[0]));

export function LookProvider({ children }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = useAppValue((app) => app.appearance.get());
  const scheme = choice === 'system' ? system : choice;
  const accent = useAppValue((app) => app.profiles.preferences().accent);
  const colors = useMemo(() => paletteFor(scheme, accent), [scheme, accent]);
  return <LookContext value={colors}>{children}</LookContext>;
}

export const useColors = () => useContext(LookContext);

// Gives a hook whose stylesheet is built once for each palette.
export function makeStyles(build) {
  const sheets = new WeakMap();
  return function useStyles() {
    const colors = useColors();
    return sheets.get(colors) ?? sheets.set(colors, StyleSheet.create(build(colors))).get(colors);
  };
}

// A text style for each of the theme's colours, by its name. One from a stylesheet is cheaper to draw than a new one.
export const useTones = makeStyles(({ scheme, shadow, ...colors }) =>
  mapValues(colors, (color) => ({ color })),
);
