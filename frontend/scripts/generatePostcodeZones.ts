import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.resolve(__dirname, '../src/domain/profile/postcodeZones.json');
const EXPECTED_HEADER = 'postcode,insee_code,commune_name,population,apl_zone,department';
const CREDIT =
  'Communes and postcodes: INSEE and La Poste, 2026, through @etalab/decoupage-administratif 6.0.0 ' +
  '(Licence Ouverte). Zones: arrêté du 17 mars 1978 as amended (Etalab, 2011; DILA, 2026).';

const [csvPath] = process.argv.slice(2);
if (csvPath === undefined) throw new Error('usage: generatePostcodeZones.ts CSV_PATH');

const [header, ...lines] = readFileSync(csvPath, 'utf8').trim().split(/\r?\n/);
if (header !== EXPECTED_HEADER) throw new Error(`${csvPath} must start with ${EXPECTED_HEADER}`);

const communesByPostcode: Record<string, Record<string, [string, number]>> = {};
for (const line of lines) {
  const cells = line.split(',');
  if (cells.length !== 6) throw new Error(`expected 6 unquoted cells in line: ${line}`);
  const [postcode = '', inseeCode = '', name = '', , zone] = cells;
  (communesByPostcode[postcode] ??= {})[inseeCode] = [name, Number(zone)];
}

// The index is the zone; index 0 holds the postcodes outside the scheme.
const postcodesByZone: string[][] = [[], [], [], []];
for (const postcode of Object.keys(communesByPostcode).sort()) {
  const zones = new Set(Object.values(communesByPostcode[postcode] ?? {}).map(([, zone]) => zone));
  if (zones.size === 1) {
    postcodesByZone[Number([...zones][0])]?.push(postcode);
    delete communesByPostcode[postcode];
  }
}

const table = {
  credit: CREDIT,
  postcodesByZone: postcodesByZone.map(postcodes => postcodes.join(' ')),
  communesByPostcode,
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table)}\n`);
