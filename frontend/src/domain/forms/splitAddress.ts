export interface AddressParts {
  /** With its suffix and no space, such as « 12bis »; empty when the line has no number. */
  streetNumber: string;
  streetName: string;
  addressComplement: string;
}

/** A number that starts the line or follows a comma, then a street name up to the next comma. */
const ADDRESS_PATTERN =
  /^(?:(.*?),\s*)??(\d{1,4}(?:-\d{1,4})?(?:\s*(?:bis|ter|quater|[a-d]))?)[\s,]+(?![eè]m?e?\s|er\s|étage)([^\d\s,][^,]*)(?:,(.*))?$/i;

/** Splits `addressLine` for forms that have a box per part. No word of it is dropped. */
export const splitAddress = (addressLine: string): AddressParts => {
  const match = ADDRESS_PATTERN.exec(addressLine.trim());
  if (match === null) {
    return { streetNumber: '', streetName: addressLine.trim(), addressComplement: '' };
  }

  const [, prefix = '', streetNumber = '', streetName = '', suffix = ''] = match;
  return {
    streetNumber: streetNumber.replace(/\s/g, ''),
    streetName: streetName.trim(),
    addressComplement: [prefix.trim(), suffix.trim()].filter(Boolean).join(', '),
  };
};
