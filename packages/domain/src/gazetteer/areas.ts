import type { Coordinates } from '../geography/coordinates.ts';
import areaRecords from './areas.json' with { type: 'json' };
import { normalizeAreaName } from './normalize-area-name.ts';

export type AreaKind = 'county' | 'town' | 'estate' | 'road' | 'university' | 'ward';

export interface Area extends Coordinates {
  /** Unique, and the area's identifier in the API: "Kilimani, Nairobi" or "Kiambu County". */
  name: string;
  county: string;
  kind: AreaKind;
  aliases: string[];
  /** From 1 (most searched) to 6. */
  rank: number;
  radiusKm: number;
}

const POPULAR_AREA_RANK = 1;

export const AREAS = areaRecords as readonly Area[];

let areasByName: Map<string, Area> | undefined;
let areasByLabelOrAlias: Map<string, Area[]> | undefined;

/** Returns the name without its county suffix: "Kilimani" or "Kiambu County". */
export function getAreaLabel(area: Area): string {
  return area.name.replace(`, ${area.county}`, '');
}

/** Maps each normalized label and alias to its areas, best rank first. Built on the first call. */
export function getAreasByLabelOrAlias(): ReadonlyMap<string, Area[]> {
  areasByLabelOrAlias ??= groupAreasByLabelOrAlias();
  return areasByLabelOrAlias;
}

/** Matches the normalized `text` exactly: on the full name, else on a label or alias, best rank first. */
export function findArea(text: string): Area | undefined {
  areasByName ??= new Map(AREAS.map((area) => [normalizeAreaName(area.name), area]));
  const key = normalizeAreaName(text);
  return areasByName.get(key) ?? getAreasByLabelOrAlias().get(key)?.[0];
}

/** Resolves a listing's `areaName`, which a lister may write as a label, an alias or "Label, County". */
export function findAreaInCounty(areaName: string, county: string): Area | undefined {
  const key = normalizeAreaName(areaName.replace(/,[^]*/, ''));
  return getAreasByLabelOrAlias()
    .get(key)
    ?.find((area) => area.county === county && area.kind !== 'county');
}

export function isAreaLabelOrAlias(text: string): boolean {
  return getAreasByLabelOrAlias().has(normalizeAreaName(text));
}

export function listPopularAreas(): Area[] {
  return AREAS.filter((area) => area.rank === POPULAR_AREA_RANK);
}

function groupAreasByLabelOrAlias(): Map<string, Area[]> {
  const groups = new Map<string, Area[]>();
  for (const area of AREAS) {
    for (const name of [getAreaLabel(area), ...area.aliases]) {
      const key = normalizeAreaName(name);
      const group = groups.get(key) ?? [];
      group.push(area);
      group.sort((first, second) => first.rank - second.rank);
      groups.set(key, group);
    }
  }
  return groups;
}
