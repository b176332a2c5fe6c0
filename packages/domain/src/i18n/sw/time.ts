export const time = {
  /** Sunday first. */
  weekdays: ['Jumapili', 'Jumatatu', 'Jumanne', 'Jumatano', 'Alhamisi', 'Ijumaa', 'Jumamosi'],
  months: ['Jan', 'Feb', 'Machi', 'Apr', 'Mei', 'Juni', 'Julai', 'Ago', 'Sep', 'Okt', 'Nov', 'Des'],
  date: '{{day}} {{month}}',
  dateTime: '{{weekday}} {{date}}, {{clockTime}}',
} as const;
