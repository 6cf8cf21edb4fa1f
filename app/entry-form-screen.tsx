import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditEntryForm } from '@/components/entry-form/edit-entry-form';
import { NewEntryForm } from '@/components/entry-form/new-entry-form';
import { EmptyScreenBody, EmptyState, QueryErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Screen } from '@/components/ui/screen';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useQuery, type QueryLoader } from '@/hooks/use-query';
import { loadEntryDetail, type EntryDetail } from '@/lib/store/entry-detail';

import type { StackScreenProps } from './routes';

function StoredEntryForm({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const loadDetail = useCallback<QueryLoader<EntryDetail | null>>(
    (sql) => loadEntryDetail(sql, entryId),
    [entryId],
  );
  const { data, hasError, retry } = useQuery(loadDetail);

  // A form that has deleted its entry keeps drawing it during the closing transition.
  const [detail, setDetail] = useState<EntryDetail>();
  if (data && data !== detail) {
    setDetail(data);
  }

  if (detail) {
    return <EditEntryForm {...detail} />;
  }
  return (
    <Screen>
      <Header title={t('form.editTitle')} backKind="close" onBack={closeScreen} />
      {hasError && <QueryErrorState onRetry={retry} />}
      {!hasError && data === undefined && <LoadingIndicator />}
      {data === null && (
        <EmptyScreenBody>
          <EmptyState
            icon="trash-outline"
            title={t('form.missing')}
            message={t('form.missingHint')}
          />
        </EmptyScreenBody>
      )}
    </Screen>
  );
}

export function EntryFormScreen({
  route: { params },
}: StackScreenProps<'EntryForm'>): ReactElement {
  if ('entryId' in params) {
    // Navigating to the open form with another id replaces its params, not the screen.
    return <StoredEntryForm key={params.entryId} entryId={params.entryId} />;
  }
  return <NewEntryForm source={'draft' in params ? params.draft : params} />;
}
