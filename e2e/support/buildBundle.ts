import { request } from '@playwright/test';

import { APP_URL } from './addresses';

const BUILD_TIMEOUT_MS = 600_000;

/** Requests the bundle once, so that no test spends its timeout on Metro's first build. */
const buildBundle = async () => {
  const client = await request.newContext({ baseURL: APP_URL, timeout: BUILD_TIMEOUT_MS });
  const html = await (await client.get('/')).text();
  const bundle = await client.get(/<script src="([^"]+)"/.exec(html)[1].replaceAll('&amp;', '&'));
  if (!bundle.ok()) throw new Error(`the bundle failed to build: ${await bundle.text()}`);
};

export default buildBundle;
