export const viewingSlot = {
  today: 'Leo',
  tomorrow: 'Kesho',
  day: '{{weekday}} {{date}}',
  hours: { morning: '8 am hadi 12', afternoon: '12 hadi 4 pm', evening: '4 hadi 6 pm' },
  dayAndHours: '{{day}}, {{hours}}',
} as const;
