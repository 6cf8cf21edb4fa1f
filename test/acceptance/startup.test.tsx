import { isContentExposed, renderGate } from '@/test/support/lock-gate';
import { renderApp, restartApp } from '@/test/support/render-app';
import { failStatements } from '@/test/support/statements';

test('the splash screen is hidden once the database is open', async () => {
  const { services } = await renderApp();

  expect(services.systemUi.isSplashScreenVisible).toBe(false);
});

test('the splash screen is hidden when the database fails to open', async () => {
  const { services } = await renderApp({
    configure: (fakes) => failStatements(fakes, 'disk I/O error'),
  });

  expect(services.systemUi.isSplashScreenVisible).toBe(false);
});

describe('temporary files', () => {
  test('are deleted at the next launch', async () => {
    const { services } = await renderGate();
    await services.files.writeTemporaryFile('report.csv', 'Rent');

    await restartApp(services);

    expect(services.files.temporaryFiles.size).toBe(0);
  });

  test('do not block the launch when their deletion fails', async () => {
    await renderApp({
      configure: ({ files }) => files.failingOperations.add('deleteTemporaryFiles'),
    });

    expect(isContentExposed()).toBe(true);
  });
});
