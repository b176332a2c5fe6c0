const PLACEHOLDER_PATTERN = /\{\{.*?\}\}|<\/?\w+>/g;

/** Returns `key: placeholders` for each text of `catalog`, so that two catalogs can be compared. */
export function listPlaceholders(catalog, keyPrefix = '') {
  const lines = Object.entries(catalog).flatMap(([name, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${keyPrefix}${name}.`);
    const placeholders = [...new Set(value.match(PLACEHOLDER_PATTERN))].sort();
    return `${keyPrefix}${name}: ${placeholders.join(' ')}`;
  });
  return lines.sort();
}
