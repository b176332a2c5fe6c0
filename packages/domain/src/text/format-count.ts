import { formatNumber } from '../money/kes.ts';

/** `formatCount(2, 'bedroom')` → `2 bedrooms`. `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
