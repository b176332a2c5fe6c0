export const listingParts = {} as const;
