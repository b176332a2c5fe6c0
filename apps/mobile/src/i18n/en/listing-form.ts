export const listingForm = {} as const;
