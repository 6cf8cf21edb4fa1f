import type { WidgetState } from '@/lib/services';
import { MIGRATIONS } from '@/lib/storage/schema';
import { createFakeServices, type FakeServices } from '@/test/fakes/create-fake-services';
import { FakeSqliteDriver } from '@/test/fakes/fake-sqlite-driver';

import { connectBrowserFiles } from './browser-files';
import { readBrowserLocale } from './browser-locale';
import { seedScenario } from './scenarios';

declare global {
  interface Window {
    previewServices: FakeServices;
  }
}

const DATABASE_KEY = 'duedot.database';
const WIDGET_STATE_KEY = 'duedot.widget';

export function readStoredWidgetState(): WidgetState | null {
  return JSON.parse(localStorage.getItem(WIDGET_STATE_KEY) ?? 'null');
}

function readStoredDatabase(): Uint8Array | undefined {
  const text = localStorage.getItem(DATABASE_KEY);
  return text === null ? undefined : Uint8Array.from(text, (character) => character.charCodeAt(0));
}

function persistDatabase({ sqlite }: FakeServices): void {
  sqlite.afterStatement = ({ statement }) => {
    if (statement === 'COMMIT') {
      const text = Array.from(sqlite.exportFile(), (byte) => String.fromCharCode(byte)).join('');
      localStorage.setItem(DATABASE_KEY, text);
    }
  };
}

function applyDeviceParameters(
  { authenticator, notifier }: FakeServices,
  parameters: URLSearchParams,
): void {
  authenticator.outcome = parameters.get('lock') === 'cancel' ? 'cancel' : 'success';
  authenticator.credential = parameters.get('lock') === 'none' ? 'none' : 'biometric';
  notifier.permissionStatus = parameters.get('notifications') === 'denied' ? 'denied' : 'granted';
  notifier.shouldThrowOnSchedule = parameters.get('notifications') === 'throws';
}

/** The browser compiles SQLite's WebAssembly at first use. A phone's SQLite is native code. */
async function compileSqlite(): Promise<void> {
  const sql = await (await FakeSqliteDriver.create()).openConnection();
  await sql.executeScript(`${MIGRATIONS.join('')} SELECT sum(id) FROM entries GROUP BY type;`);
}

/** The benchmark starts from a file, and this setup is outside its timer. */
async function fetchDatabase(url: string): Promise<Uint8Array> {
  await compileSqlite();
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}

/** With a `scenario` or `database` parameter, changes stay in memory. Otherwise they persist. */
export async function createPreviewServices(parameters: URLSearchParams): Promise<FakeServices> {
  const scenario = parameters.get('scenario');
  const databaseUrl = parameters.get('database');
  const isPersistent = scenario === null && databaseUrl === null;
  const storedBytes = isPersistent ? readStoredDatabase() : undefined;
  const fileBytes = databaseUrl === null ? storedBytes : await fetchDatabase(databaseUrl);
  const services = await createFakeServices({ fileBytes, locale: readBrowserLocale() });

  if (isPersistent) {
    persistDatabase(services);
  }
  if (fileBytes === undefined) {
    await seedScenario(services, scenario ?? 'household');
  }
  applyDeviceParameters(services, parameters);
  connectBrowserFiles(services);
  services.widget.updateWidget = async (state) =>
    localStorage.setItem(WIDGET_STATE_KEY, JSON.stringify(state));
  document.addEventListener('visibilitychange', () =>
    services.lifecycle.setStatus(document.hidden ? 'background' : 'active'),
  );
  return services;
}
