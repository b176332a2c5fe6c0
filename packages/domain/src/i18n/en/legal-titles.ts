export const legalTitles = {
  privacy: 'Privacy notice',
  terms: 'Terms of use',
  refunds: 'Refund policy',
  'delete-account': 'How to delete your data',
};
