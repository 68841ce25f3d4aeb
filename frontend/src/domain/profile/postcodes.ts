import table from './postcodeZones.json';

export interface Commune {
  inseeCode: string;
  name: string;
  zone: number;
}

const POSTCODE = /^\d{5}$/;
const COMMUNES: Record<string, Record<string, (string | number)[]>> = table.communesByPostcode;

/** Lists the communes of a postcode that spans two housing-aid zones; empty for any other. */
export const listCommunes = (postcode: string): Commune[] =>
  Object.entries(COMMUNES[postcode] ?? {})
    .map(([inseeCode, [name, zone]]) => ({ inseeCode, name: String(name), zone: Number(zone) }))
    .sort((first, second) => (first.name < second.name ? -1 : 1));

/**
 * Returns the housing-aid zone (1 to 3, or 0 where the aid does not exist). Returns undefined for
 * an unknown postcode, and for one that spans two zones unless `inseeCode` is one of its communes.
 */
export const findHousingZone = (postcode: string, inseeCode?: string): number | undefined => {
  if (!POSTCODE.test(postcode)) return undefined;
  if (postcode in COMMUNES) {
    return listCommunes(postcode).find(commune => commune.inseeCode === inseeCode)?.zone;
  }
  const zone = table.postcodesByZone.findIndex(postcodes => postcodes.includes(postcode));
  return zone === -1 ? undefined : zone;
};

export const isKnownPostcode = (postcode: string): boolean =>
  POSTCODE.test(postcode) && (postcode in COMMUNES || findHousingZone(postcode) !== undefined);
