export const MAX_PHOTO_EDGE_PX = 1600;
export const MAX_PHOTO_COUNT = 10;
