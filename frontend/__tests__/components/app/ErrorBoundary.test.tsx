import { fireEventAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import CardErrorBoundary from '../../../src/components/app/CardErrorBoundary';
import { renderScreenLayout } from '../../../src/navigation/renderScreenLayout';
import { renderWithServices } from '../../support/renderWithServices';

let isFailing;
const Content = () => {
  if (isFailing) throw new Error('rendering failed');
  return <Text>Contenu</Text>;
};

beforeEach(() => {
  isFailing = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('keeps the other cards when one throws', async () => {
  await renderWithServices(
    <>
      <CardErrorBoundary>
        <Content />
      </CardErrorBoundary>
      <Text>Autre carte</Text>
    </>
  );

  expect(screen.getByText('Autre carte')).toBeOnTheScreen();
  expect(screen.getByText(/n’a pas pu s’afficher/)).toBeOnTheScreen();
});

it('renders a crashed screen again on a retry', async () => {
  await renderWithServices(renderScreenLayout({ children: <Content /> }));

  isFailing = false;
  await fireEventAsync.press(screen.getByRole('button', { name: 'Réessayer' }));

  expect(screen.getByText('Contenu')).toBeOnTheScreen();
});
