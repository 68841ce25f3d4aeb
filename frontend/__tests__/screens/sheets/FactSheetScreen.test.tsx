import { screen } from '@testing-library/react-native';

import FactSheetScreen from '../../../src/screens/sheets/FactSheetScreen';
import { useContentStore } from '../../../src/stores/contentStore';
import { renderWithServices } from '../../support/renderWithServices';

const { release } = useContentStore.getState();

const renderSheet = (sheetId, changes = {}) => {
  const rsa = { ...release.sheets.rsa, sourcesDate: '2026-12-05', reviewedAt: null, ...changes };
  useContentStore.setState({ release: { ...release, sheets: { ...release.sheets, rsa } } });
  return renderWithServices(<FactSheetScreen route={{ params: { sheetId } }} />);
};

it('does not present an unreviewed sheet as checked', async () => {
  await renderSheet('rsa');

  expect(screen.getByText('D’après les sources officielles du 5 décembre 2026')).toBeOnTheScreen();
  expect(screen.queryByText(/Vérifiée le/)).toBeNull();
});

it('gives the date of an editor’s review', async () => {
  await renderSheet('rsa', { reviewedAt: '2027-01-08' });

  expect(screen.getByText('Vérifiée le 8 janvier 2027')).toBeOnTheScreen();
});

it('replaces the placeholders with amounts', async () => {
  await renderSheet('rsa');

  expect(screen.queryAllByText(/\d\s€/)).not.toHaveLength(0);
  expect(screen.queryAllByText(/[{}]/)).toHaveLength(0);
});

it('loads no image that a sheet names', async () => {
  await renderSheet('rsa', { body: '![logo](https://example.test/logo.png)' });

  expect(JSON.stringify(screen.toJSON())).not.toContain('"uri"');
});

it('links a sheet to its claim', async () => {
  await renderSheet('rental_deposit');

  expect(screen.getByRole('button', { name: /Calculer ce qu’on me doit/ })).toBeOnTheScreen();
});

it('says so when a sheet has been withdrawn', async () => {
  await renderSheet('withdrawn');

  expect(screen.getByText('Cette fiche n’est plus disponible')).toBeOnTheScreen();
});
