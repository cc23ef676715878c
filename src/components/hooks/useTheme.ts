import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../config/theme';

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Returns a hook that gives the styles of `build` for the system's light or dark setting. */
export function createStylesHook<Styles extends Record<string, TextStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(build(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(build(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
