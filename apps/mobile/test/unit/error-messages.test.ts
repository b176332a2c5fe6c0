import { FAIL_REASONS } from '@house-hunting/domain/bookings/booking-enums';
import { ApiError } from '../../src/api/api-error';
import { getErrorMessage } from '../../src/api/error-messages';
import { getFailReasonTexts } from '../../src/components/booking/booking-labels';
import { LocationUnavailableError } from '../../src/device/location-unavailable-error';

it('has a distinct message for each payment failure', () => {
  const messages = FAIL_REASONS.map((failReason) => JSON.stringify(getFailReasonTexts(failReason)));

  expect(new Set(messages).size).toBe(FAIL_REASONS.length);
});

describe('getErrorMessage', () => {
  it.each([
    [1, '1 second'],
    [61, '2 minutes'],
    [3601, '2 hours'],
  ])('rounds a retry delay of %d s up to %j', (retryAfterSeconds, expectedDelay) => {
    const error = new ApiError('request_rate_limited', 'Limit exceeded', { retryAfterSeconds });

    expect(getErrorMessage(error)).toBe(`Too many requests. Try again in ${expectedDelay}.`);
  });

  it('explains a missing position', () => {
    expect(getErrorMessage(new LocationUnavailableError())).toMatch(/^We couldn't find your location/);
  });

  it('prefers a field error', () => {
    const error = new ApiError('validation_failed', 'Invalid body', { fieldErrors: { title: 'Title is too long' } });

    expect(getErrorMessage(error)).toBe('Title is too long');
  });

  it.each([
    new TypeError('undefined is not a function'),
    new ApiError('internal_error'),
    new ApiError('code_of_a_newer_server'),
  ])('hides the technical message of %s', (error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  });
});
