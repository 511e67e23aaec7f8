import { mock } from 'jest-mock-extended';
import { Linking } from 'react-native';

import { type AlertDriver, createRestAlert } from '../../src/platform/rest-alert';
import { createFakeClock } from '../fakes/fake-clock';
import { flushPromises } from '../flush-promises';

function createFixture(permissionStatus = 'granted') {
  const clock = createFakeClock(0);
  const driver = mock<AlertDriver>();
  driver.getPermissionStatus.mockResolvedValue(permissionStatus);
  const grantPermission = async () => void driver.getPermissionStatus.mockResolvedValue('granted');
  return { clock, driver, grantPermission, restAlert: createRestAlert(driver, clock) };
}

const createRequest = (endsAtMs) => ({ endsAtMs, haptics: true, sound: true });

describe('schedule', () => {
  it('starts the alert of an upcoming rest', async () => {
    const { driver, restAlert } = createFixture();

    await restAlert.schedule(createRequest(90_000));

    expect(driver.startAlert.mock.calls).toEqual([[createRequest(90_000)]]);
  });

  it('starts a due alert when it cuts a running rest short', async () => {
    const { driver, restAlert } = createFixture();
    await restAlert.schedule(createRequest(10_000));

    await restAlert.schedule(createRequest(0));

    expect(driver.startAlert).toHaveBeenLastCalledWith(createRequest(0));
  });

  it('ignores a rest that ended before the app was launched', async () => {
    const { driver, restAlert } = createFixture();

    await restAlert.schedule(createRequest(-5_000));

    expect(driver.startAlert).not.toHaveBeenCalled();
  });

  it.each([29_900, 30_000, 45_000])('does not restart a 30 s alert after %i ms', async (elapsedMs) => {
    const { clock, driver, restAlert } = createFixture();
    await restAlert.schedule(createRequest(30_000));
    clock.advance(elapsedMs);

    await restAlert.schedule(createRequest(30_000));

    expect(driver.startAlert).toHaveBeenCalledTimes(1);
  });

  it('rejects when the system refuses the alert', async () => {
    const { driver, restAlert } = createFixture();
    driver.startAlert.mockRejectedValue(new Error('Not allowed to start service'));

    await expect(restAlert.schedule(createRequest(30_000))).rejects.toThrow('Not allowed');
  });
});

describe('cancel', () => {
  it('takes effect after an earlier, slower schedule', async () => {
    const { driver, restAlert } = createFixture();
    const completedCalls = [];
    driver.startAlert.mockImplementation(async () => {
      await flushPromises();
      completedCalls.push('start');
    });
    driver.stopAlert.mockImplementation(async () => void completedCalls.push('stop'));

    await Promise.all([restAlert.schedule(createRequest(30_000)), restAlert.cancel()]);

    expect(completedCalls).toEqual(['start', 'stop']);
  });

  it('still works after a failed schedule', async () => {
    const { driver, restAlert } = createFixture();
    driver.startAlert.mockRejectedValue(new Error('Not allowed to start service'));

    await Promise.allSettled([restAlert.schedule(createRequest(30_000)), restAlert.cancel()]);

    expect(driver.stopAlert).toHaveBeenCalledTimes(1);
  });

  it('does not wait for an unanswered permission prompt', async () => {
    const { driver, restAlert } = createFixture('undetermined');
    driver.showPermissionPrompt.mockReturnValue(new Promise(() => {}));
    void restAlert.requestPermission();

    await restAlert.cancel();

    expect(driver.stopAlert).toHaveBeenCalledTimes(1);
  });
});

describe('requestPermission', () => {
  it.each([
    ['granted', true],
    ['denied', false],
  ])('reports an earlier answer of "%s" without a prompt', async (status, expectedResult) => {
    const { driver, restAlert } = createFixture(status);

    expect(await restAlert.requestPermission()).toBe(expectedResult);
    expect(driver.showPermissionPrompt).not.toHaveBeenCalled();
  });

  it('restarts the alert when the prompt is accepted', async () => {
    const { driver, grantPermission, restAlert } = createFixture('undetermined');
    driver.showPermissionPrompt.mockImplementation(grantPermission);
    await restAlert.schedule(createRequest(30_000));

    await restAlert.requestPermission();

    expect(driver.startAlert).toHaveBeenCalledTimes(2);
  });

  it('restarts the alert after a grant in the system settings', async () => {
    const { driver, grantPermission, restAlert } = createFixture('denied');
    await restAlert.schedule(createRequest(30_000));
    await restAlert.requestPermission();
    await grantPermission();

    await restAlert.requestPermission();

    expect(driver.startAlert).toHaveBeenCalledTimes(2);
  });

  it('leaves the alert running when the permission has not changed', async () => {
    const { driver, restAlert } = createFixture('granted');
    await restAlert.schedule(createRequest(30_000));

    await restAlert.requestPermission();

    expect(driver.startAlert).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['ended', async ({ clock }) => clock.advance(40_000)],
    ['was cancelled', ({ restAlert }) => restAlert.cancel()],
  ])('does not restart a rest that %s while the prompt was open', async (_, endRest) => {
    const fixture = createFixture('undetermined');
    fixture.driver.showPermissionPrompt.mockImplementation(() =>
      endRest(fixture).then(fixture.grantPermission),
    );
    await fixture.restAlert.schedule(createRequest(30_000));

    await fixture.restAlert.requestPermission();

    expect(fixture.driver.startAlert).toHaveBeenCalledTimes(1);
  });
});

it("opens the app's system settings", async () => {
  await createFixture().restAlert.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
