import { openApp, openTab, pressButton, test, writeSetting } from '../support/app';
import { inspectScreen } from '../support/inspectScreen';

test('screens: the lock, and a phone without a passcode', async ({ page }) => {
  await openApp(page, {
    stores: { lock: { isEnabled: true } },
    settings: { authenticationResult: 'failed' },
  });
  await page.getByRole('alert').waitFor();
  await inspectScreen(page, 'lock-failed');

  await writeSetting(page, 'authenticationResult', 'unsecured');
  await pressButton(page, 'Déverrouiller');
  await openTab(page, 'Mon dossier');
  await page.getByRole('checkbox', { name: /Verrouiller Pécule/ }).click();
  await page.getByText(/Ce téléphone n’a pas de code/).waitFor();
  await inspectScreen(page, 'lock-setting-unsecured');
});
