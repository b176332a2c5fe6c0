import { useWindowDimensions } from 'react-native';

const TITLE_LINE_COUNT = 2;

/** The `numberOfLines` of a listing's title. It grows with the font scale, so that the same words stay visible. */
export function useTitleLineCount(): number {
  return Math.round(TITLE_LINE_COUNT * useWindowDimensions().fontScale);
}
