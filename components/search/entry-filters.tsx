import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { SearchForm } from '@/hooks/use-search-form';
import { ENTRY_STATUSES, ENTRY_TYPES } from '@/lib/entries/entry';
import { describeStatusFilter, describeTypeFilter } from '@/lib/reports/filter-labels';

const TYPE_FILTERS = ['all', ...ENTRY_TYPES] as const;
const STATUS_FILTERS = ['all', ...ENTRY_STATUSES, 'overdue'] as const;

function EntryFiltersContent({ control }: Pick<SearchForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: statusField } = useController({ control, name: 'status' });
  return (
    <>
      <SegmentedControl
        label={t('search.type')}
        options={TYPE_FILTERS}
        value={typeField.value}
        getOptionLabel={(type) => describeTypeFilter(type, t)}
        onChange={typeField.onChange}
      />
      <ChipGroup
        label={t('search.status')}
        options={STATUS_FILTERS}
        getOptionLabel={(status) => describeStatusFilter(status, t)}
        isSelected={(status) => status === statusField.value}
        onPress={statusField.onChange}
      />
    </>
  );
}

/** The type and status filters. */
export const EntryFilters = memo(EntryFiltersContent);
