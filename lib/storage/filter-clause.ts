import type { EntryFilter } from '@/lib/entries/entry-filter';
import { foldText } from '@/lib/entries/text';
import type { SqlValue } from '@/lib/services';

interface FilterClause {
  condition: string;
  parameters: SqlValue[];
}

/** Builds the one WHERE condition that lists, totals and exports share. */
export function buildFilterClause(filter: EntryFilter): FilterClause {
  const conditions = ['due_date BETWEEN ? AND ?'];
  const parameters: SqlValue[] = [filter.from, filter.to];
  if (filter.type !== 'all') {
    conditions.push('type = ?');
    parameters.push(filter.type);
  }
  if (filter.status !== 'all') {
    // A literal lets the planner choose the partial index of open entries.
    conditions.push(filter.status === 'paid' ? "status = 'paid'" : "status = 'open'");
  }
  if (filter.status === 'overdue') {
    conditions.push('due_date < ?');
    parameters.push(filter.today);
  }
  const foldedText = foldText(filter.text.trim());
  if (foldedText !== '') {
    // Unlike LIKE, instr has no wildcard characters.
    conditions.push('(instr(folded_description, ?) OR instr(folded_note, ?))');
    parameters.push(foldedText, foldedText);
  }
  return { condition: conditions.join(' AND '), parameters };
}
