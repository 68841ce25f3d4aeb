export interface AddressParts {
  /** With its suffix and no space, such as « 12bis »; empty when the line has no number. */
  streetNumber: string;
  streetName: string;
  addressComplement: string;
}

/** A number that starts the line or follows a comma, then a street name up to the next comma. */
const ADDRESS_PATTERN =
  /^(?:(.*?),\s*)??(\d{1,4}(?:-\d{1,4})?(?:\s*(?:bis|ter|quater|[a-d]))?)[\s,]+(?![eè]m?e?\s|er\s|étage)([^\d\s,][^,]*)(?:,(.*))?$/i;

/** Starts a complement that was typed without a comma, such as « bât. B ». */
const COMPLEMENT_PATTERN =
  /\s(?:b[âa]t(?:iment)?|app?t|appartement|escalier)[.\s]+\w{1,4}(?:\s|$)/i;

/** Splits `addressLine` for forms that have a box per part. No word of it is dropped. */
export const splitAddress = (addressLine: string): AddressParts => {
  const match = ADDRESS_PATTERN.exec(addressLine.trim());
  if (match === null) {
    return { streetNumber: '', streetName: addressLine.trim(), addressComplement: '' };
  }

  const [, prefix = '', streetNumber = '', street = '', suffix = ''] = match;
  const complementIndex = COMPLEMENT_PATTERN.exec(street)?.index ?? street.length;
  return {
    streetNumber: streetNumber.replace(/\s/g, ''),
    streetName: street.slice(0, complementIndex).trim(),
    addressComplement: [prefix, street.slice(complementIndex), suffix]
      .map(part => part.trim())
      .filter(Boolean)
      .join(', '),
  };
};
