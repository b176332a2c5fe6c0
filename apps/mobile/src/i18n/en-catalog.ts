import { account } from './en/account';
import { addListing } from './en/add-listing';
import { bookingParts } from './en/booking-parts';
import { bookings } from './en/bookings';
import { browse } from './en/browse';
import { common } from './en/common';
import { commute } from './en/commute';
import { errors } from './en/errors';
import { listingBatch } from './en/listing-batch';
import { guest } from './en/guest';
import { listingDetail } from './en/listing-detail';
import { listingForm } from './en/listing-form';
import { listingImport } from './en/listing-import';
import { listingParts } from './en/listing-parts';
import { myListings } from './en/my-listings';
import { notifications } from './en/notifications';
import { payment } from './en/payment';
import { refunds } from './en/refunds';
import { reservations } from './en/reservations';
import { review } from './en/review';
import { saved } from './en/saved';
import { signIn } from './en/sign-in';

export const EN_CATALOG = {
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
