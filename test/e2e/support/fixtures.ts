import { expect, test as base } from '@playwright/test';

import type { DeviceId } from '../../../dev/preview/devices';
import { PreviewDriver } from './preview-driver';

interface Fixtures {
  deviceId: DeviceId;
  /** The text of an error that the test causes on purpose. */
  expectedErrorText: string | undefined;
  app: PreviewDriver;
}

function isExternal(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return !['blob:', 'data:'].includes(protocol) && hostname !== 'localhost';
}

/** A test that uses `app` fails on a console error, an uncaught exception or a request that leaves localhost. */
export const test = base.extend<Fixtures>({
  deviceId: ['phone-390', { option: true }],
  expectedErrorText: [undefined, { option: true }],

  async app({ context, page, deviceId, expectedErrorText }, runTest) {
    const errors: string[] = [];
    const urls: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(String(error)));
    page.on('websocket', (socket) => urls.push(socket.url()));
    context.on('request', (request) => urls.push(request.url()));
    // Without Fast Refresh, a file saved during the run cannot restart the app.
    await page.routeWebSocket('/hot', () => undefined);

    await runTest(new PreviewDriver(page, deviceId));

    const unexpectedErrors = errors.filter(
      (error) => !expectedErrorText || !error.includes(expectedErrorText),
    );
    expect(unexpectedErrors, 'Console errors').toEqual([]);
    expect(urls.filter(isExternal), 'Requests that leave localhost').toEqual([]);
  },
});
