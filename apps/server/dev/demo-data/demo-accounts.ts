interface DemoAccount {
  phone: string;
  displayName: string;
}

/** The accounts to sign in with. Each one's tabs have content. */
export const DEMO_ACCOUNTS = {
  seeker: { phone: '+254712345678', displayName: 'Achieng Otieno' },
  lister: { phone: '+254700000102', displayName: 'Grace Wanjiru' },
  verifier: { phone: '+254700000100', displayName: 'Faith Njeri' },
} satisfies Record<string, DemoAccount>;

/** Review flags a photo that two accounts use, so each set of photos belongs to one agent. */
export const SEEDED_ACCOUNTS = {
  ...DEMO_ACCOUNTS,
  otherSeeker: { phone: '+254700000103', displayName: 'Brian Kiptoo' },
  firstViewer: { phone: '+254700000105', displayName: 'Mercy Atieno' },
  secondViewer: { phone: '+254700000106', displayName: 'Kevin Mutua' },
  flaggedLister: { phone: '+254700000104', displayName: 'Quick Homes' },
  bedsitterAgent: { phone: '+254700000110', displayName: 'Stephen Muriuki' },
  studioAgent: { phone: '+254700000111', displayName: 'Amina Hassan' },
  oneBedroomAgent: { phone: '+254700000112', displayName: 'Caroline Mwende' },
  twoBedroomAgent: { phone: '+254700000113', displayName: 'Dennis Ochieng' },
  threeBedroomAgent: { phone: '+254700000114', displayName: 'Naomi Chebet' },
  houseAgent: { phone: '+254700000115', displayName: 'Patrick Gitau' },
} satisfies Record<string, DemoAccount>;

export type AccountName = keyof typeof SEEDED_ACCOUNTS;
export const ACCOUNT_NAMES = Object.keys(SEEDED_ACCOUNTS) as AccountName[];
