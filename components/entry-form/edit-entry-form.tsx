import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { useRuntime } from '@/hooks/use-runtime';
import { formatSeriesLabel } from '@/lib/entries/entry';
import {
  getChangedFields,
  hasSeriesWideChange,
  selectEntriesInScope,
  type EntryChanges,
  type SeriesScope,
} from '@/lib/entries/entry-edit';
import { removeEntry, updateEntry } from '@/lib/store/entry-actions';
import type { EntryDetail } from '@/lib/store/entry-detail';
import { showDialog } from '@/lib/store/feedback';

import { AmountField } from './amount-field';
import { DescriptionField } from './description-field';
import { FormDateField } from './form-date-field';
import { FormLayout } from './form-layout';
import { NoteField } from './note-field';
import { PaymentFields } from './payment-fields';
import { ScopeSheet } from './scope-sheet';
import { SeriesProgress } from './series-progress';
import { TypeToggle } from './type-toggle';

type ScopeRequest = { action: 'save'; changes: EntryChanges } | { action: 'delete' };

export function EditEntryForm({ entry, series }: EntryDetail): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  // Changes are measured against the entry as it was opened. A reminder's action may mark it as
  // paid meanwhile, and Save must not undo that.
  const [openedEntry] = useState(entry);
  const form = useEntryForm(openedEntry);
  const { control } = form;
  const { isSaving, saveError, submitWrite } = useFormSubmission(form.formState.isDirty);
  const [scopeRequest, setScopeRequest] = useState<ScopeRequest | null>(null);
  const seriesEntries = series?.entries ?? [entry];
  const hasSiblings = seriesEntries.length > 1;

  async function saveChanges(changes: EntryChanges, scope: SeriesScope): Promise<void> {
    await submitWrite(async () => {
      if (Object.keys(changes).length > 0) {
        await updateEntry(runtime, entry.id, changes, scope);
      }
    });
  }

  async function confirmDeletion(scope: SeriesScope): Promise<void> {
    const count = selectEntriesInScope(seriesEntries, entry, scope).length;
    const isConfirmed = await showDialog(runtime, {
      title: t('form.delete.title', { count }),
      message: t('form.delete.message', { count, description: entry.description }),
      confirmLabel: t('form.delete.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submitWrite(() => removeEntry(runtime, entry.id, scope));
    }
  }

  const saveForm = form.handleSubmit(async ({ fields }) => {
    const changes = getChangedFields(openedEntry, fields);
    if (hasSiblings && hasSeriesWideChange(changes)) {
      setScopeRequest({ action: 'save', changes });
    } else {
      await saveChanges(changes, 'one');
    }
  });

  const seriesCaption =
    series &&
    t(
      series.kind === 'installments'
        ? 'form.caption.installment'
        : `form.caption.${series.interval}`,
      { label: formatSeriesLabel(entry) },
    );

  return (
    <FormLayout
      title={t('form.editTitle')}
      headerButton={
        <IconButton
          icon="trash-outline"
          color="payable"
          label={t('form.delete.open')}
          onPress={() =>
            hasSiblings ? setScopeRequest({ action: 'delete' }) : void confirmDeletion('one')
          }
        />
      }
      saveLabel={t('common.save')}
      isSaving={isSaving}
      saveError={saveError}
      onSave={() => void saveForm()}
    >
      <TypeToggle control={control} />
      <AmountField form={form} caption={seriesCaption ?? t('form.amount')} />
      {series && <SeriesProgress type={entry.type} entries={series.entries} />}
      <DescriptionField control={control} onSubmit={() => void saveForm()} />
      <FormDateField control={control} name="dueDate" label={t('form.dueDate')} />
      <PaymentFields control={control} />
      <NoteField control={control} />
      {series && scopeRequest && (
        <ScopeSheet
          action={scopeRequest.action}
          entry={entry}
          series={series}
          onClose={() => setScopeRequest(null)}
          onConfirm={(scope) => {
            setScopeRequest(null);
            void (scopeRequest.action === 'save'
              ? saveChanges(scopeRequest.changes, scope)
              : confirmDeletion(scope));
          }}
        />
      )}
    </FormLayout>
  );
}
