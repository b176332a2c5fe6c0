import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { UsualRent, UsualRentQuery } from '@house-hunting/domain/listings/usual-rent-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { getRentQuartiles } from './usual-rent-repository.ts';

const MIN_LISTER_COUNT = 5;
const ROUNDING_STEP_KES = 1000;

/** The middle half of other listers' rents. It is rounded outwards, because a quartile can be one listing's rent. */
export async function getUsualRent(
  { database, clock }: Dependencies,
  user: User,
  query: UsualRentQuery,
): Promise<UsualRent> {
  const { listerCount, lowerKes, upperKes } = await getRentQuartiles(database, query, user.id, clock.now());
  if (listerCount < MIN_LISTER_COUNT) return { range: null };
  return {
    range: {
      minKes: Math.floor(lowerKes / ROUNDING_STEP_KES) * ROUNDING_STEP_KES,
      maxKes: Math.ceil(upperKes / ROUNDING_STEP_KES) * ROUNDING_STEP_KES,
    },
  };
}
