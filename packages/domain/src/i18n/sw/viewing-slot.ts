export const viewingSlot = {
  today: 'Leo',
  tomorrow: 'Kesho',
  day: '{{weekday}} {{date}}',
  hours: { morning: '8am-12pm', afternoon: '12pm-4pm', evening: '4pm-6pm' },
  dayAndHours: '{{day}}, {{hours}}',
} as const;
