import { createContext, useContext } from 'react';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

/** `App` provides the system's theme, so that there is one subscription to it and not one for each text. */
export const IsDarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return useContext(IsDarkThemeContext);
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet once for each theme, and returns a hook that selects the system's. */
export function createThemedStyles<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = createStyles(LIGHT_COLORS);
  const darkStyles = createStyles(DARK_COLORS);
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
