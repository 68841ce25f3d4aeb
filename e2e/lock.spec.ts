import { expect, openApp, openTab, pressButton, test, writeSetting } from './support/app';
import { createProfileStores, TENANT } from './support/profiles';

/** React Native for Web derives `AppState` from the document's visibility. */
const setVisibility = (page, visibilityState) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

test('follow-up: the lock hides the app and keeps what was being typed', async ({ page }) => {
  const lockTitle = page.getByRole('heading', { name: 'Pécule est verrouillé' });
  await openApp(page, { stores: createProfileStores(TENANT) });
  await openTab(page, 'Mon dossier');
  await page.getByRole('checkbox', { name: /Verrouiller Pécule/ }).click();
  await pressButton(page, /^Loyer hors charges/);
  await page.getByRole('textbox').fill('612');

  await writeSetting(page, 'authenticationResult', 'cancelled');
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect(lockTitle).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await writeSetting(page, 'authenticationResult', 'success');
  await pressButton(page, 'Déverrouiller');
  await expect(page.getByRole('textbox')).toHaveValue('612');

  await writeSetting(page, 'authenticationResult', 'cancelled');
  await page.reload();
  await expect(lockTitle).toBeVisible();
});
