/** The index of each entry is its floor. */
const FLOOR_NAMES = ['ground|chini', 'first|kwanza', 'second|pili', 'third', 'fourth', 'fifth', 'sixth', 'seventh'];

/** Pattern source for a floor in words. */
export const FLOOR_NAME = FLOOR_NAMES.join('|');

/** Returns undefined unless the whole of `text` matches `FLOOR_NAME`, in any case. */
export function parseFloorName(text: string): number | undefined {
  const floor = FLOOR_NAMES.findIndex((names) => names.split('|').includes(text.toLowerCase()));
  return floor === -1 ? undefined : floor;
}
