import { openApp, pressButton, test } from '../support/app';
import {
  createClaimStores,
  DEPOSIT_CLAIM,
  fillBankFeeForm,
  fillCddBonusForm,
  fillDepositForm,
  openMoneyOwed,
} from '../support/claims';
import { inspectScreen } from '../support/inspectScreen';

test('deposit claim, from the form to the procedure', async ({ page }) => {
  await openApp(page, { stores: createClaimStores(DEPOSIT_CLAIM) });
  await openMoneyOwed(page);
  await inspectScreen(page, 'money-owed');

  await pressButton(page, 'Votre dépôt de garantie');
  await fillDepositForm(page);
  await inspectScreen(page, 'claim-deposit');

  await pressButton(page, 'Préparer ma lettre');
  await pressButton(page, 'Exporter en PDF');
  await inspectScreen(page, 'claim-letter-incomplete');

  await pressButton(page, 'Suivre cette démarche');
  await inspectScreen(page, 'procedure-claim');
});

test('bank fee claim', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Frais bancaires');
  await fillBankFeeForm(page);
  await inspectScreen(page, 'claim-bank-fees');
});

test('excluded end-of-contract bonus', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Prime de fin de contrat');
  await fillCddBonusForm(page, 'Un contrat saisonnier');
  await inspectScreen(page, 'claim-cdd-excluded');
});
