import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Chromium logs each refused request, which tests of faults cause on purpose. */
const NETWORK_ERROR = /Failed to load resource|WebSocket connection/;
/** react-native-svg passes this attribute of the progress ring to the DOM; phones do not. */
const BROWSER_ONLY_ERROR = /transform-origin/;

/** Fails a test during which the app throws or logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));

    await use(page);

    expect(
      errors.filter(text => !NETWORK_ERROR.test(text) && !BROWSER_ONLY_ERROR.test(text))
    ).toEqual([]);
  },
});

/**
 * Opens the app past onboarding, on 10 January 2027.
 * `stores` maps a store's name to its state, and `settings` configures the browser stand-ins
 * (`time: null` uses the real clock). Both are written once, so a reload keeps later changes.
 */
export const openApp = async (page, { stores = {}, settings = {} } = {}) => {
  const allStores = { onboarding: { isCompleted: true }, ...stores };
  const allSettings = { time: '2027-01-10T10:00:00+01:00', ...settings };
  const entries = [
    ...Object.entries(allStores).map(([name, state]) => [
      `pecule:user:${name}`,
      { version: 1, state },
    ]),
    ...Object.entries(allSettings).map(([name, value]) => [`pecule-dev:${name}`, value]),
  ];

  await page.addInitScript(initialEntries => {
    if (location.protocol !== 'http:' || localStorage.getItem('pecule-dev:isSeeded')) return;
    localStorage.setItem('pecule-dev:isSeeded', 'true');
    initialEntries.forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value)));
  }, entries);
  await page.goto('/');
};

export const readSetting = (page, name) =>
  page.evaluate(key => JSON.parse(localStorage.getItem(key)), `pecule-dev:${name}`);

export const writeSetting = (page, name, value) =>
  page.evaluate(
    ([key, text]) => localStorage.setItem(key, text),
    [`pecule-dev:${name}`, JSON.stringify(value)]
  );

export const readStore = (page, name) =>
  page.evaluate(key => JSON.parse(localStorage.getItem(key))?.state, `pecule:user:${name}`);

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export const pressButton = (scope, name) => scope.getByRole('button', { name }).click();

export const chooseOption = (scope, name) => scope.getByRole('radio', { name }).first().click();

export const getField = (scope, name) => scope.getByRole('textbox', { name });

/** Screens under the current one stay in the page, so text is looked up among visible elements. */
export const getVisibleText = (scope, text) => scope.getByText(text).filter({ visible: true });
