import { splitAddress } from '../../../src/domain/forms/splitAddress';

it.each([
  ['12 rue des Lilas', '12', 'rue des Lilas', ''],
  ['12, rue des Lilas', '12', 'rue des Lilas', ''],
  ['12 bis avenue Foch', '12bis', 'avenue Foch', ''],
  ['3B allée du 8 Mai 1945', '3B', 'allée du 8 Mai 1945', ''],
  ['5 bd Voltaire', '5', 'bd Voltaire', ''],
  ['4 terrasse du Parc', '4', 'terrasse du Parc', ''],
  ['10-12 quai Perrache', '10-12', 'quai Perrache', ''],
  ['12 rue des Lilas, bât. B, appt 4', '12', 'rue des Lilas', 'bât. B, appt 4'],
  ['12 rue des Lilas bâtiment B appt 4', '12', 'rue des Lilas', 'bâtiment B appt 4'],
  ['7 rue du Bât d’Argent', '7', 'rue du Bât d’Argent', ''],
  ['Chez M. Roux, 8 place Carnot', '8', 'place Carnot', 'Chez M. Roux'],
  ['3 ème étage, 8 place Carnot', '8', 'place Carnot', '3 ème étage'],
  ['Lieu-dit Le Bourg', '', 'Lieu-dit Le Bourg', ''],
  ['Rue du 11 Novembre', '', 'Rue du 11 Novembre', ''],
])('splits « %s »', (addressLine, streetNumber, streetName, addressComplement) => {
  expect(splitAddress(addressLine)).toEqual({ streetNumber, streetName, addressComplement });
});
