export const viewingSlot = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  day: '{{weekday}} {{date}}',
  hours: { morning: '8 am to 12', afternoon: '12 to 4 pm', evening: '4 to 6 pm' },
  dayAndHours: '{{day}}, {{hours}}',
} as const;
