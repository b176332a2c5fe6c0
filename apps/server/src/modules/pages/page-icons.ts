// From Lucide, as in the app.
const ICON_SHAPES = {
  alert: '<circle cx="12" cy="12" r="10"/><path d="M12 8v4m0 4h.01"/>',
  calendar: '<rect width="18" height="18" x="3" y="4" rx="2"/><path d="M8 2v4m8-4v4M3 10h18"/>',
  check: '<path d="M20 6 9 17l-5-5"/>',
  clock: '<circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/>',
  house: '<path d="M3 10l9-8 9 8v11H3zM9 21v-9h6v9"/>',
  phone:
    '<path d="M13.8 16.6a1 1 0 0 0 1.2-.3l.4-.5A2 2 0 0 1 17 15h3a2 2 0 0 1 2 2v3a2 2 0 0 1-2 2A18 18 0 0 1 2 4a2 2 0 0 1 2-2h3a2 2 0 0 1 2 2v3a2 2 0 0 1-.8 1.6l-.5.4a1 1 0 0 0-.3 1.2 14 14 0 0 0 6.4 6.4"/>',
  missing: '<circle cx="11" cy="11" r="8"/><path d="m13.5 8.5-5 5m0-5 5 5M21 21l-4.3-4.3"/>',
};

export type IconName = keyof typeof ICON_SHAPES;

export function renderIcon(name: IconName): string {
  return `<svg viewBox="0 0 24 24" aria-hidden="true">${ICON_SHAPES[name]}</svg>`;
}
