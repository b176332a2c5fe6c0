import { z } from 'zod';
import { roundCoordinates } from '../geography/coordinates.ts';

const MAX_LIST_PARAMETER_LENGTH = 300;

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const commaListSchema = z
  .string()
  .max(MAX_LIST_PARAMETER_LENGTH)
  .transform((text) => text.split(',').filter(Boolean));
export const numberListSchema = commaListSchema.transform((items) => items.map(Number));
export const repeatedParameterSchema = z.union([z.string().transform((text) => [text]), z.array(z.string())]);

/** `lat,lng`, which is rounded. */
export const coordinatesParameterSchema = numberListSchema
  .pipe(z.tuple([latSchema, lngSchema]))
  .transform(([lat, lng]) => roundCoordinates({ lat, lng }));

/** `south,west,north,east` */
export const boundsParameterSchema = numberListSchema
  .pipe(z.tuple([latSchema, lngSchema, latSchema, lngSchema]))
  .transform(([south, west, north, east]) => ({ south, west, north, east }))
  .refine(({ south, west, north, east }) => south <= north && west <= east, 'Expected south,west,north,east');
