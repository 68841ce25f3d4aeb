import { expect, getVisibleText, pressButton, test } from './support/app';
import { DEPOSIT_QUESTION } from './support/assistant';
import { createFixturePdf, publishTemplate } from './support/forms';
import { runFullJourney } from './support/fullJourney';

const JOURNEY_TIMEOUT_MS = 300_000;

/** Each value as typed, and a pattern for its stored, displayed and encoded spellings. */
const STORED_MARKERS = {
  birthDate: ['23/11/1987', /1987-11-23|23\W11\W1987|23\Wnovembre\W1987/],
  rent: ['587,43', /587[.,]43/],
  postcode: ['69007', /\b69007\b/],
  income: ['963,27', /963[.,]27/],
  birthName: ['Markername', /markername/i],
  firstNames: ['Markerfirst', /markerfirst/i],
  addressLine: ['12 rue Markerstreet', /markerstreet/i],
  city: ['Markercity', /markercity/i],
  notes: ['Markernotes', /markernotes/i],
  deadlineLabel: ['Markerdeadline', /markerdeadline/i],
  recipientName: ['Markerlandlord', /markerlandlord/i],
  letterBody: ['Markerletter', /markerletter/i],
  debtAmount: ['871,59', /871[.,]59/],
  caseReference: ['Markerreference', /markerreference/i],
  questionDraft: ['Markerdraft', /markerdraft/i],
};
const PRIVATE_MARKERS = {
  ...STORED_MARKERS,
  simulatedWage: ['1432,61', /1\s?432[.,]61/],
  paidAmount: ['21,83', /\b21[.,]83\b/],
};
/** The question is the one text that the user chooses to send. */
const ALL_MARKERS = {
  ...PRIVATE_MARKERS,
  question: [`${DEPOSIT_QUESTION} 73914`, /\b73914\b/],
};

const TYPED_VALUES = Object.fromEntries(
  Object.entries(ALL_MARKERS).map(([name, [text]]) => [name, text])
);

const findMarkerNames = text =>
  Object.keys(ALL_MARKERS).filter(name => ALL_MARKERS[name][1].test(text));

const serializeRequest = async request =>
  [
    decodeURIComponent(request.url()),
    JSON.stringify(await request.allHeaders()),
    request.postData(),
  ].join('\n');

/** Returns a function that resolves to every request and socket frame sent so far, as one text. */
const recordTraffic = page => {
  const messages = [];
  page.context().on('request', request => messages.push(serializeRequest(request)));
  page.on('websocket', socket => {
    messages.push(socket.url());
    socket.on('framesent', ({ payload }) => messages.push(String(payload)));
  });
  return async () => (await Promise.all(messages)).join('\n');
};

/** Includes the scheduled notifications, which their stand-in keeps in localStorage. */
const readStorage = page => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

/** Includes hidden screens, accessibility labels and the text of inputs. */
const readMountedScreens = page =>
  page.evaluate(() =>
    [
      document.body.innerHTML,
      ...Array.from(document.querySelectorAll('input, textarea'), input => input.value),
    ].join('\n')
  );

test('privacy: only the question leaves the phone, and deletion leaves nothing', async ({
  page,
}) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const readTraffic = recordTraffic(page);
  await publishTemplate(page, await createFixturePdf());

  await runFullJourney(page, TYPED_VALUES);
  expect(findMarkerNames(await readStorage(page))).toEqual([
    ...Object.keys(STORED_MARKERS),
    'question',
  ]);
  await pressButton(page, 'Supprimer toutes mes données');
  await pressButton(page, 'Tout supprimer');
  await expect(getVisibleText(page, 'Données supprimées')).toBeVisible();

  const traffic = await readTraffic();
  expect(traffic).toContain('"installationId"');
  expect(traffic).toContain('name="photo"');
  expect(findMarkerNames(traffic)).toEqual(['question']);
  expect(findMarkerNames(await readStorage(page))).toEqual([]);
  expect(findMarkerNames(await readMountedScreens(page))).toEqual([]);
  expect(await page.evaluate(() => caches.keys())).toEqual([]);
});
