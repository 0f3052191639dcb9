import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { parchment, type Palette } from './palettes';

export * from './metrics';
export * from './palettes';

export const PaletteContext = createContext<Palette>(parchment);

export const useColors = (): Palette => useContext(PaletteContext);

/** Turns styles that depend on the palette into a hook. They are built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): () => Styles {
  const built = new WeakMap<Palette, Styles>();
  return function useStyles() {
    const colors = useColors();
    if (!built.has(colors)) built.set(colors, StyleSheet.create(describe(colors)));
    return built.get(colors)!;
  };
}
