import type { Profile } from '../profile/registry';
import type { LetterSender } from './letter';

export const SENDER_FIELD_NAMES = [
  'firstNames',
  'birthName',
  'addressLine',
  'postcode',
  'city',
] as const;

/** An unanswered part is blank, and the name is blank until both of its parts are known. */
export const getLetterSender = (profile: Profile): LetterSender => ({
  name: profile.firstNames && profile.birthName ? `${profile.firstNames} ${profile.birthName}` : '',
  addressLine: profile.addressLine ?? '',
  postcode: profile.postcode ?? '',
  city: profile.city ?? '',
});
