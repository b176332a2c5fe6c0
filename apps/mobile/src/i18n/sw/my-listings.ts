export const myListings = {} as const;
