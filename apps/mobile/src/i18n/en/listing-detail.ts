export const listingDetail = {} as const;
