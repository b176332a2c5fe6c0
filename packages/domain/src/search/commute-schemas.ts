import { z } from 'zod';
import { createTextSchema } from '../text/text-schemas.ts';
import { coordinatesParameterSchema, latSchema, lngSchema, repeatedParameterSchema } from './parameter-schemas.ts';

/** A home this near to the workplace needs no ride. */
export const MAX_WALKING_COMMUTE_KM = 2;
export const MAX_WORKPLACE_NAME_LENGTH = 100;
const MAX_ORIGIN_COUNT = 50;

const workplaceNameSchema = createTextSchema('area', MAX_WORKPLACE_NAME_LENGTH);

/** `name` is only for display. A search does not send it. */
export const workplaceSchema = z.object({ lat: latSchema, lng: lngSchema, name: workplaceNameSchema.optional() });
export type Workplace = z.infer<typeof workplaceSchema>;

export const workplaceQuerySchema = z.object({ text: workplaceNameSchema });

const workplaceSuggestionSchema = z.object({
  name: z.string(),
  kind: z.enum(['area', 'stage']),
  /** Tells equal names apart: the county of an area, or the area of a stage. */
  regionName: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type WorkplaceSuggestion = z.infer<typeof workplaceSuggestionSchema>;

export const workplaceSuggestionListSchema = z.object({ workplaces: z.array(workplaceSuggestionSchema) });
export type WorkplaceSuggestionList = z.infer<typeof workplaceSuggestionListSchema>;

/** What a card shows. `routes` is empty unless the commute is exactly one ride. Every distance is a straight line. */
export const commuteSummarySchema = z.object({ distanceKm: z.number(), routes: z.array(z.string()) });
export type CommuteSummary = z.infer<typeof commuteSummarySchema>;

const rideSchema = z.object({
  /** Alternatives: any one of them makes this ride. */
  routes: z.array(z.string()),
  fromStage: z.string(),
  toStage: z.string(),
  /** From the home or the previous ride to `fromStage`. */
  walkBeforeKm: z.number(),
  /** From `toStage` to the next ride or the workplace. */
  walkAfterKm: z.number(),
});
export type Ride = z.infer<typeof rideSchema>;

/** `rides` has one or two elements, and none within `MAX_WALKING_COMMUTE_KM` or without a known route. */
const commuteSchema = z.object({ distanceKm: z.number(), rides: z.array(rideSchema) });
export type Commute = z.infer<typeof commuteSchema>;

export const commuteQuerySchema = z.object({
  workplace: coordinatesParameterSchema,
  /** A repeated parameter: the rounded pin of each home. */
  origins: repeatedParameterSchema.pipe(z.array(coordinatesParameterSchema).max(MAX_ORIGIN_COUNT)),
});
export type CommuteQuery = z.infer<typeof commuteQuerySchema>;

export const commuteListSchema = z.object({
  /** In the order of `origins`. */
  commutes: z.array(commuteSchema),
  source: z.object({ name: z.string(), year: z.number() }),
});
export type CommuteList = z.infer<typeof commuteListSchema>;
