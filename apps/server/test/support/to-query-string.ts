/** `areas` is a repeated parameter, and other lists are comma-separated. */
export function toQueryString({ areas = [], workplace, ...parameters } = {}) {
  return new URLSearchParams([
    ...Object.entries(parameters),
    ...areas.map((area) => ['areas', area]),
    ...(workplace ? [['workplace', `${workplace.lat},${workplace.lng}`]] : []),
  ]).toString();
}
