export const viewingSlot = {
  today: 'Leo',
  tomorrow: 'Kesho',
  day: '{{weekday}} {{date}}',
  hours: { morning: '8 am - 12 pm', afternoon: '12 pm - 4 pm', evening: '4 pm - 6 pm' },
  dayAndHours: '{{day}}, {{hours}}',
} as const;
