import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { LockGate } from '@/components/lock/lock-gate';
import { DialogOutlet } from '@/components/ui/dialog-outlet';
import { OverlayHost } from '@/components/ui/overlay';
import { useAppFonts } from '@/hooks/use-app-fonts';
import type { Services } from '@/lib/services';
import { watchDateAndLocale } from '@/lib/store/device-watcher';
import { collectIncomingLinks } from '@/lib/store/incoming-links';
import { openDatabase } from '@/lib/store/open-database';
import { startReminderSync } from '@/lib/store/reminder-sync';
import { createRuntime } from '@/lib/store/runtime';
import { startWidgetSync } from '@/lib/store/widget-sync';

import { AppProviders } from './app-providers';
import { DatabaseErrorScreen } from './database-error-screen';
import { RootNavigator } from './root-navigator';

export function App({ services }: { services: Services }): ReactElement | null {
  const [runtime] = useState(() => createRuntime(services));
  const databaseStatus = useStore(runtime.store, (state) => state.databaseStatus);
  const areFontsReady = useAppFonts();
  const isDatabaseReady = databaseStatus === 'ready';
  // The splash screen stays until the stored theme is known.
  const isStarted = areFontsReady && databaseStatus !== 'opening';

  useEffect(() => {
    void openDatabase(runtime);
    return watchDateAndLocale(runtime);
  }, [runtime]);

  useEffect(() => collectIncomingLinks(runtime), [runtime]);

  useEffect(() => {
    // After a failure, the files stay in the app's private cache until the next launch.
    services.files.deleteTemporaryFiles().catch(() => undefined);
  }, [services]);

  useEffect(
    () => (isDatabaseReady ? startReminderSync(runtime) : undefined),
    [runtime, isDatabaseReady],
  );

  useEffect(
    () => (isDatabaseReady ? startWidgetSync(runtime) : undefined),
    [runtime, isDatabaseReady],
  );

  useEffect(() => {
    if (isStarted) {
      services.systemUi.hideSplashScreen();
    }
  }, [services, isStarted]);

  if (!isStarted) {
    return null;
  }
  return (
    <AppProviders runtime={runtime}>
      <LockGate>
        <OverlayHost>
          {isDatabaseReady ? <RootNavigator /> : <DatabaseErrorScreen />}
          <DialogOutlet />
        </OverlayHost>
      </LockGate>
    </AppProviders>
  );
}
