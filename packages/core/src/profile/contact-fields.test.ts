import { expect, it } from 'vitest';
import { getEmailUrl, getPhoneUrl, isEmailAddress, isPhoneNumber } from './contact-fields';

it.each(['+1 (415) 555-0132', '030/1234567', '(+351) 912.345.678', '555-0132 ext. 12'])(
  'accepts the phone number %j',
  (text) => {
    expect(isPhoneNumber(text)).toBe(true);
  },
);

it.each(['call me', '12', '*#06#'])('rejects the phone number %j', (text) => {
  expect(isPhoneNumber(text)).toBe(false);
});

it.each(['ada', 'ada@example', 'a b@example.com', 'a@example.com,b@example.com'])(
  'rejects the email address %j',
  (text) => {
    expect(isEmailAddress(text)).toBe(false);
  },
);

it('dials an extension after a pause', () => {
  expect(getPhoneUrl('+1 (415) 555-0132 x12')).toBe('tel:+14155550132,12');
});

it('keeps a query in an email address out of the mailto headers', () => {
  expect(getEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});
