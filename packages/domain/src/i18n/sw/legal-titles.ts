export const legalTitles = {
  privacy: 'Taarifa ya faragha',
  terms: 'Masharti ya matumizi',
  refunds: 'Sera ya kurudishiwa pesa',
  'delete-account': 'Jinsi ya kufuta data yako',
};
