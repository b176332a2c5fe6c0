// Names for the rows in rows.sql.

/** The time of the dump. */
export const FIXTURE_TIME = '2027-01-09T08:59:40.000Z';

/** The sessions of `erasedLister`, `erasedSeeker` and `deletionPending` were revoked. */
export const USERS = {
  verifier: {
    id: '79cf3bf5-2904-4c9a-b6c3-2fecb0b0b0ee',
    phone: '+254711000001',
    token: 'yr0tUQTG1qTUVmC7_zIQBYx_yDihHtirBVnbYnv72L4',
  },
  lister: {
    id: '56a95fb6-1151-4eb6-a8bb-4ac17c39f0b8',
    phone: '+254711000002',
    token: 'RRAquxDS8ch8bKRt1YGu8J7T59DZiiLRE1cfmQa596s',
  },
  seeker: {
    id: 'd929ecee-6ad3-4083-9b9d-74ef332d484c',
    phone: '+254711000003',
    token: 'r8GO_-teW73YqAOh7zSyMPTIvl5h3JYqlM9fZ1pwg14',
  },
  otherSeeker: {
    id: 'ea1cd439-3e38-498f-bea3-c30c0c99edba',
    phone: '+254711000004',
    token: 'nWf8RPzeY6i6lhv1f7gviVPHoZaiZy5B_sgKZsRpRCw',
  },
  failedPayer: {
    id: '6cf1fea4-5947-40bc-87c2-38d044568ae2',
    phone: '+254711000005',
    token: 'AWvHMsK4wjzEC2rJHUNx6uawcl-9d-NG0UZTKLcnYPQ',
  },
  agent: {
    id: 'd43ab5de-f58b-447f-a253-20ecce2b6c93',
    phone: '+254711000006',
    token: '3CIa3C_t9KbNmfqj3GrUrfJK8uqozwg6SP2B2qtvNvY',
  },
  suspendedWithPreset: {
    id: '6a0d0e3f-1179-439f-8b78-7ea728ab5b39',
    phone: '+254711000007',
    token: '7R1xTBZqMa-nVI0Tqo5lnjQRaVvRHW4PnizE5jxhVas',
  },
  suspendedWithTypedReason: {
    id: '33008e78-676a-4b33-a91d-0805db199719',
    phone: '+254711000008',
    token: 'zVcDi9_xURXQnn3fhO8gPx3eNKQyl3Zjxqgnfcpch1U',
  },
  reinstatedLister: {
    id: 'dd008560-87b1-4ca2-b225-5bab9a4df962',
    phone: '+254711000009',
    token: 'oyQzpKUyPkF3dlY62JjXdftcmrGZab9Q14Fq_TK9kJw',
  },
  erasedLister: {
    id: '32612fcf-0ed0-4765-a7d0-9b5375d90897',
    phone: '+254711000010',
    token: 'IW5BiGjGQEmiTeZS1-Ptg-gU8WGDjAq_2Yf22JJ8u5E',
  },
  erasedSeeker: {
    id: 'f340b2d4-0a21-403c-b44a-f02dfeed7e7b',
    phone: '+254711000011',
    token: '5vaB3Lwkf2s9nqoJ_YOPN3QXdf4trSUzoxNy16ax5Bk',
  },
  deletionPending: {
    id: 'eb7149a7-a1ee-4a4c-814c-2c0f2641c99b',
    phone: '+254711000012',
    token: '58Y_d5RVo8s9Hlk6f0_Aido58-K9b2jlb0_gJdeGgz8',
  },
  alertOwner: {
    id: 'c6b6b1e7-0a8d-442a-bc3f-fa38c93c4dac',
    phone: '+254711000013',
    token: 'd9D-oiXDTwt5s_MevGyhJltShQ1oHuFSGxbTLXXQhVI',
  },
  unnamed: {
    id: '36f86a42-8bcd-4b03-92aa-f5add5917930',
    phone: '+254711000014',
    token: 'lOIis1-27vDGv__2CupjrY_XuDyyIxwms6f2s9Oq_bs',
  },
};

export const LISTING_IDS = {
  stale: '00000000-0000-4000-8000-000000000001',
  erased: '00000000-0000-4000-8000-000000000002',
  vacancyDue: '00000000-0000-4000-8000-000000000003',
  complete: '00000000-0000-4000-8000-000000000004',
  minimal: '00000000-0000-4000-8000-000000000005',
  multiUnit: '00000000-0000-4000-8000-000000000006',
  let: '00000000-0000-4000-8000-000000000007',
  letToAnother: '00000000-0000-4000-8000-000000000008',
  returnedToReview: '00000000-0000-4000-8000-000000000009',
  editedAfterApproval: '00000000-0000-4000-8000-000000000010',
  takenDownWithPreset: '00000000-0000-4000-8000-000000000011',
  takenDownWithTypedReason: '00000000-0000-4000-8000-000000000012',
  rejectedWithPreset: '00000000-0000-4000-8000-000000000013',
  rejectedWithTypedReason: '00000000-0000-4000-8000-000000000014',
  pending: '00000000-0000-4000-8000-000000000015',
  flagged: '00000000-0000-4000-8000-000000000016',
  deleted: '00000000-0000-4000-8000-000000000017',
  ofSuspendedLister: '00000000-0000-4000-8000-000000000018',
  ofBlockedLister: '00000000-0000-4000-8000-000000000019',
  ofDeletionPending: '00000000-0000-4000-8000-000000000020',
  reserved: '00000000-0000-4000-8000-000000000021',
  alertMatched: '00000000-0000-4000-8000-000000000022',
  alertQueued: '00000000-0000-4000-8000-000000000023',
};

export const BOOKINGS = {
  ofErasedLister: { id: '2NENJ9FKXS', seeker: USERS.otherSeeker },
  ofErasedSeeker: { id: 'AQ1PD2NHV4', seeker: USERS.erasedSeeker },
  expired: { id: 'A25Y67474W', seeker: USERS.seeker },
  released: { id: 'EHG0AFHA0W', seeker: USERS.otherSeeker },
  letToSeeker: { id: '4SNW4JVMFZ', seeker: USERS.otherSeeker },
  listerDisputeOpen: { id: '02Q4FHGYHR', seeker: USERS.otherSeeker },
  listerDisputeDeclined: { id: 'PGV4CQ3PZ8', seeker: USERS.otherSeeker },
  markedLet: { id: 'HRF3BN0DPW', seeker: USERS.otherSeeker },
  listerDisputeRefunded: { id: 'PGW49DCNQC', seeker: USERS.otherSeeker },
  seekerDisputeRefunded: { id: 'VW83CB8BMY', seeker: USERS.seeker },
  seekerDisputeDeclined: { id: '55W546B1JY', seeker: USERS.seeker },
  amountMismatch: { id: 'KD51AM12ER', seeker: USERS.otherSeeker },
  latePayment: { id: '6JDWCT30M0', seeker: USERS.otherSeeker },
  alreadyBooked: { id: '97HZN2316B', seeker: USERS.otherSeeker },
  withPaidExtraPayment: { id: 'VEME33GPT2', seeker: USERS.otherSeeker },
  listingUnavailable: { id: 'M15M22P5Q4', seeker: USERS.otherSeeker },
  receiptAddedLater: { id: 'M8V9V7SVHE', seeker: USERS.seeker },
  listingChanged: { id: 'D3SF2GN37C', seeker: USERS.otherSeeker },
  listingRemoved: { id: 'E5PTM0HQ0J', seeker: USERS.seeker },
  ofDeletedListing: { id: '3K7652DXCH', seeker: USERS.otherSeeker },
  expiring: { id: '9TG33Y6M0V', seeker: USERS.failedPayer },
  paidByQuery: { id: 'S23J98Z9FX', seeker: USERS.otherSeeker },
  seekerDisputeOpen: { id: 'RF2DPHJNZN', seeker: USERS.seeker },
  paidByStatement: { id: 'AM5EPWWESY', seeker: USERS.unnamed },
  seekerDeleted: { id: 'MK1KJZ19B0', seeker: USERS.deletionPending },
  active: { id: 'TNCHDW3M6T', seeker: USERS.seeker },
  awaitingPin: { id: 'J2QKCDY43A', seeker: USERS.otherSeeker },
  initiated: { id: 'F3T2NZ66PZ', seeker: USERS.alertOwner },
};

/** The bookings of `USERS.failedPayer`, by fail reason. */
export const FAILED_BOOKING_IDS = {
  cancelled: '91K31F25A4',
  insufficient_balance: 'GEZZH6CYV3',
  daily_limit: 'K0BN7XC90G',
  repeated_payment: 'SY0GQMR5Z4',
  phone_busy: 'V726WCW7KS',
  prompt_expired: 'KXE4J52WJ2',
  phone_unreachable: 'ATXCDBWP56',
  wrong_pin: 'PK4YCSGHHF',
  pin_locked: 'Z2BZGJ3DNN',
  provider_error: 'J3ZA08XBXD',
  unknown_result: 'YYM7CHMA36',
  invalid_phone: '2DCD1SZMMV',
  provider_unavailable: 'EM27E7YNED',
  push_unanswered: 'C46M0B645G',
  timeout: '8ZEB24XV5Y',
};

/** The secrets in the callback URLs that Daraja holds, by booking. */
export const CALLBACK_TOKENS = {
  awaitingPin: 'fb5815abfddb453a5866e81e8f984363',
  initiated: '58ae250bbb4e755240569bdfd495d3e9',
  paidByQuery: '68e8289e073a3caa0891a8e3ceccd796',
  timedOut: 'ab50015e0363bc911ce6e8f8fe9bc8af',
};

/** Daraja's id for the prompt of `BOOKINGS.awaitingPin`. */
export const CHECKOUT_REQUEST_ID = 'ws_CO_0901202711590039711000004';

/** The photos of `LISTING_IDS.complete`. The first has files in photos/. */
export const PHOTO_IDS = ['716380b2-f8dc-4c58-a72b-1011cfeb72c7', 'fef0a9e0-0f42-489b-b589-a0b2705207bf'];

/** Uploaded by `USERS.lister`, and in no listing yet. */
export const UNATTACHED_PHOTO_ID = '58c011cc-a828-4c09-8dfc-fb06af68da06';

/** Sent to `USERS.seeker` at `FIXTURE_TIME`. */
export const SIGN_IN_CODE = '114321';

/** Locked out after five wrong codes. */
export const LOCKED_OUT_PHONE = '+254712345678';

/** The request body that created `LISTING_IDS.minimal`. */
export const MINIMAL_LISTING_INPUT = {
  title: 'Room with no optional field',
  type: 'room',
  bedrooms: 0,
  rentKes: 5000,
  amenities: [],
  description: '',
  lat: -1.2891,
  lng: 36.7862,
  areaName: 'Kilimani',
  county: 'Nairobi',
  arrivalNote: '',
  contacts: [{ name: 'Joseph Mwangi', role: 'caretaker', phone: '+254733000005' }],
  photoIds: ['8dc599c5-b32b-42cd-b5a2-72032536e3b7'],
};
