import { account } from './sw/account';
import { addListing } from './sw/add-listing';
import { bookingParts } from './sw/booking-parts';
import { bookings } from './sw/bookings';
import { browse } from './sw/browse';
import { common } from './sw/common';
import { commute } from './sw/commute';
import { errors } from './sw/errors';
import { listingBatch } from './sw/listing-batch';
import { guest } from './sw/guest';
import { listingDetail } from './sw/listing-detail';
import { listingForm } from './sw/listing-form';
import { listingImport } from './sw/listing-import';
import { listingParts } from './sw/listing-parts';
import { myListings } from './sw/my-listings';
import { notifications } from './sw/notifications';
import { payment } from './sw/payment';
import { refunds } from './sw/refunds';
import { reservations } from './sw/reservations';
import { review } from './sw/review';
import { saved } from './sw/saved';
import { signIn } from './sw/sign-in';

export const SW_CATALOG = {
  account,
  addListing,
  bookingParts,
  bookings,
  browse,
  common,
  commute,
  errors,
  listingBatch,
  guest,
  listingDetail,
  listingForm,
  listingImport,
  listingParts,
  myListings,
  notifications,
  payment,
  refunds,
  reservations,
  review,
  saved,
  signIn,
};
