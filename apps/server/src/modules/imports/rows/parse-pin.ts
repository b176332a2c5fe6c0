import { unescape } from 'node:querystring';
import type { Coordinates } from '@house-hunting/domain/geography/coordinates';

const SHORT_LINK_PATTERN = /\b(?:goo\.gl|g\.co|g\.page|share\.google|bit\.ly|tinyurl\.com)\//i;
const GOOGLE_MAPS_PATTERN = /\bgoogle\.[a-z.]+\/maps|\bmaps\.google\./i;
const DECIMAL = String.raw`-?\d{1,2}\.\d+`;
/** Most exact first: the place's marker, a queried point, then the center of the map view. */
const URL_PATTERNS = [
  String.raw`.*!3d(${DECIMAL})!4d(${DECIMAL})`,
  String.raw`(?:[?&](?:q|query|destination|daddr)=(?:loc:)?|/(?:place|search)/)(${DECIMAL})[,+ ]+(${DECIMAL})`,
  String.raw`^(?!.*/dir/).*(?:@|[?&]ll=)(${DECIMAL}),(${DECIMAL})`,
].map((source) => new RegExp(source));

const ANGLE = String.raw`([+-]?\d{1,2}(?:[.,]\d+)?) ?(?:[°º] ?(?:(\d{1,2}(?:\.\d+)?)['′’] ?(?:(\d{1,2}(?:\.\d+)?)["″”])?)?)? ?`;
const PAIR_PATTERN = new RegExp(String.raw`^\(?${ANGLE}([NS])?[,; ]+${ANGLE}E?\)?$`, 'i');

function toDegrees(degrees = '0', minutes = '0', seconds = '0'): number {
  const magnitude = Math.abs(Number(degrees.replace(',', '.'))) + Number(minutes) / 60 + Number(seconds) / 3600;
  return Number((degrees.startsWith('-') ? -magnitude : magnitude).toFixed(7));
}

function parseMapUrl(url: string): Coordinates | undefined {
  const match = URL_PATTERNS.map((pattern) => pattern.exec(unescape(url))).find(Boolean);
  return match ? { lat: toDegrees(match[1]), lng: toDegrees(match[2]) } : undefined;
}

function parsePair(text: string): Coordinates | undefined {
  const match = PAIR_PATTERN.exec(text.replace(/[−–]/g, '-').replace(/(^| )'/g, '$1'));
  if (!match) return undefined;
  const lat = toDegrees(...match.slice(1, 4));
  return { lat: match[4]?.toUpperCase() === 'S' ? -Math.abs(lat) : lat, lng: toDegrees(...match.slice(5, 8)) };
}

export function isShortMapLink(text: string): boolean {
  return SHORT_LINK_PATTERN.test(text);
}

/** Reads `-1.2057, 36.7812`, `1°12'20.4"S 36°46'52.4"E` or a full Google Maps URL, which is never fetched. */
export function parsePin(text: string): Coordinates | undefined {
  return GOOGLE_MAPS_PATTERN.test(text) ? parseMapUrl(text) : parsePair(text);
}
