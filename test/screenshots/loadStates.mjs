import { clickButton } from '../e2e/support/signedInArea.mjs';
import { expect } from './fixtures.mjs';

/** Captures a screen while `url` loads and after it has failed, then lets a retry succeed. */
export async function captureLoadStates({ captureScreen, page, t }, { name, url, openScreen }) {
  const pendingRoutes = [];
  await page.route(url, (route) => pendingRoutes.push(route));
  await openScreen();
  await captureScreen(`${name}-loading`);

  const failRequest = (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } });
  await page.route(url, failRequest);
  await Promise.all(pendingRoutes.map(failRequest));
  await expect(page.getByText(t('errors.loadFailedTitle'))).toBeVisible();
  await captureScreen(`${name}-error`);

  await page.unroute(url);
  await clickButton(page, t('common.retry'));
}

export async function captureOfflineState({ backend, captureScreen, page, t }, name) {
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(page.getByText(t('common.offlineBanner').split(' ')[0]).last()).toBeVisible();
  await captureScreen(`${name}-offline`);
}
