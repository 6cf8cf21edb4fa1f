import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { RadioCard } from '@/components/ui/radio-card';
import { Sheet } from '@/components/ui/sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-runtime';
import { formatSeriesLabel, type Entry } from '@/lib/entries/entry';
import { selectEntriesInScope, SERIES_SCOPES, type SeriesScope } from '@/lib/entries/entry-edit';
import type { SeriesDetail } from '@/lib/store/entry-detail';

interface ScopeSheetProps {
  action: 'save' | 'delete';
  entry: Entry;
  series: SeriesDetail;
  onConfirm: (scope: SeriesScope) => void;
  onClose: () => void;
}

export function ScopeSheet({
  action,
  entry,
  series,
  onConfirm,
  onClose,
}: ScopeSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [selectedScope, setSelectedScope] = useState<SeriesScope>('one');

  function describeScope(scope: SeriesScope): string {
    const entries = selectEntriesInScope(series.entries, entry, scope);
    const paidCount = entries.filter(({ status }) => status === 'paid').length;
    const paidText =
      paidCount > 0
        ? t(`form.scope.${entry.type}.paidCount`, { count: paidCount })
        : t(`form.scope.${entry.type}.nonePaid`);
    if (scope !== 'one') {
      return `${t('entries.count', formatter.buildCountOptions(entries.length))}, ${paidText}`;
    }
    const text = t('form.scope.only', {
      label: formatSeriesLabel(entry),
      date: formatter.formatNearDate(entry.dueDate, today),
    });
    return paidCount > 0 ? `${text}, ${t(`form.scope.${entry.type}.isPaid`)}` : text;
  }

  return (
    <Sheet
      title={t(`form.scope.title.${action}`)}
      subtitle={t(`form.scope.subtitle.${series.kind}`, {
        description: entry.description,
        count: series.count,
      })}
      onClose={onClose}
      footer={
        <ButtonRow onCancel={onClose}>
          <Button
            label={t(action === 'save' ? 'common.save' : 'form.delete.confirm')}
            variant={action === 'save' ? 'primary' : 'destructive'}
            onPress={() => onConfirm(selectedScope)}
          />
        </ButtonRow>
      }
    >
      {SERIES_SCOPES.map((scope) => (
        <RadioCard
          key={scope}
          label={t(`form.scope.label.${scope}`)}
          detail={describeScope(scope)}
          isSelected={scope === selectedScope}
          onPress={() => setSelectedScope(scope)}
        />
      ))}
    </Sheet>
  );
}
