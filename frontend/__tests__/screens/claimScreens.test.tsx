import { fireEventAsync, screen } from '@testing-library/react-native';

import { EMPTY_PROFILE } from '../../src/domain/profile/registry';
import type { StackRoutes } from '../../src/navigation/routes';
import { Stack } from '../../src/navigation/stack';
import ClaimFormScreen from '../../src/screens/claims/ClaimFormScreen';
import ClaimLetterScreen from '../../src/screens/claims/ClaimLetterScreen';
import {
  createClaim,
  saveClaimDraft,
  updateClaim,
  useClaimStore,
} from '../../src/stores/claimStore';
import { saveAnswers } from '../../src/stores/profileStore';
import { DEPOSIT_INPUTS } from '../domain/claims/claimHelpers';
import { createFakeServices } from '../support/fakeServices';
import { renderWithServices } from '../support/renderWithServices';

const pressButton = (name: string | RegExp) =>
  fireEventAsync.press(screen.getByRole('button', { name }));

const renderForm = (params: StackRoutes['ClaimForm']) =>
  renderWithServices(
    <Stack.Navigator>
      <Stack.Screen name="ClaimForm" component={ClaimFormScreen} initialParams={params} />
    </Stack.Navigator>
  );

const renderLetter = (inputs = DEPOSIT_INPUTS) => {
  const services = createFakeServices();
  const claimId = createClaim(services, { type: 'deposit', inputs, amountClaimed: 920 });
  const recipient = { name: 'Agence du Parc', address: '1 place Bellecour' };
  updateClaim(services, claimId, {
    letters: { formal_notice: { recipient, reference: '', edit: null } },
  });
  saveAnswers({
    firstNames: 'Léa',
    birthName: 'Martin',
    addressLine: '3 rue Neuve',
    postcode: '69007',
    city: 'Lyon',
  });

  return renderWithServices(
    <Stack.Navigator>
      <Stack.Screen
        name="ClaimLetter"
        component={ClaimLetterScreen}
        initialParams={{ claimId, kind: 'formal_notice' }}
      />
    </Stack.Navigator>,
    services
  );
};

beforeEach(() => {
  useClaimStore.setState({ claims: [], drafts: {} });
  saveAnswers(EMPTY_PROFILE);
});

describe('claim form', () => {
  it('proposes the rent of the file', async () => {
    saveAnswers({ housingStatus: 'tenant', monthlyRent: 550.5 });

    await renderForm({ type: 'deposit' });

    expect(screen.getByLabelText('Loyer mensuel hors charges')).toHaveDisplayValue('550,5');
  });

  it.each([
    ['2026-12-20', /jusqu’au 20 janvier 2027/],
    ['2023-01-05', /au plus tard le 5 février 2026/],
  ])('explains why keys returned on %s give no letter', async (keyReturnDate, explanation) => {
    saveClaimDraft('deposit', { ...DEPOSIT_INPUTS, keyReturnDate });
    await renderForm({ type: 'deposit' });

    await pressButton('Calculer le montant');

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Préparer ma lettre' })).toBeNull();
  });

  it('reveals the error of a collapsed item', async () => {
    const fee = { feeType: 'intervention', date: '05/12/2026', amount: '8' };
    saveClaimDraft('bank_fees', { customerType: 'standard', fees: [{ ...fee, amount: '-8' }] });
    await renderForm({ type: 'bank_fees' });
    await pressButton('Ajouter des frais');

    await pressButton('Calculer le montant');

    expect(screen.getByText(/ne peut pas être négatif/)).toBeOnTheScreen();
  });

  it('removes a filled item only after a confirmation', async () => {
    saveClaimDraft('bank_fees', { fees: [{ amount: '8' }, { amount: '9' }] });
    await renderForm({ type: 'bank_fees' });

    await pressButton('Retirer les frais 1');
    await pressButton('Supprimer');

    expect(useClaimStore.getState().drafts.bank_fees).toEqual({ fees: [{ amount: '9' }] });
  });
});

describe('claim letter', () => {
  it('keeps the edited text when the export fails', async () => {
    const { documents } = await renderLetter();
    documents.shareHtmlAsPdf.mockRejectedValueOnce(new Error('no space left'));
    await fireEventAsync.changeText(screen.getByLabelText('Texte de la lettre'), 'Mon texte');

    await pressButton('Exporter en PDF');

    expect(screen.getByText(/Le PDF n’a pas pu être créé/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Texte de la lettre')).toHaveDisplayValue('Mon texte');
  });

  it('is withdrawn once the claim is time-barred', async () => {
    await renderLetter({ ...DEPOSIT_INPUTS, keyReturnDate: '2023-01-05' });

    expect(screen.queryByRole('button', { name: 'Exporter en PDF' })).toBeNull();
    expect(screen.getByText(/Il fallait agir en justice/)).toBeOnTheScreen();
  });
});
