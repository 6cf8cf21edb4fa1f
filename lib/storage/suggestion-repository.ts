import type { Entry } from '@/lib/entries/entry';
import { foldText } from '@/lib/entries/text';

import type { SqlReader } from './database';

export type Suggestion = Pick<Entry, 'description' | 'type' | 'amountCents'>;

const MAX_SUGGESTION_COUNT = 3;

/** Bounds the work for a short prefix, whatever the size of the history. */
const MAX_CANDIDATE_COUNT = 50;

const HIGHEST_CHARACTER = '\u{10FFFF}';

/** Lists the latest entry of each description that starts with `text`, most recent first. */
export async function listSuggestions(sql: SqlReader, text: string): Promise<Suggestion[]> {
  const prefix = foldText(text.trim());
  if (prefix === '') {
    return [];
  }
  // The recursion steps from one distinct description to the next with one index lookup each.
  return sql.queryRows(
    `WITH RECURSIVE candidates (folded) AS (
       SELECT min(folded_description) FROM entries WHERE folded_description >= ?1
       UNION ALL
       SELECT (SELECT min(folded_description) FROM entries WHERE folded_description > folded)
       FROM candidates WHERE folded < ?2 LIMIT ${MAX_CANDIDATE_COUNT})
     SELECT description, type, amount_cents AS amountCents
     FROM candidates CROSS JOIN entries ON entries.rowid = (
       SELECT rowid FROM entries WHERE folded_description = folded ORDER BY due_date DESC LIMIT 1)
     WHERE folded < ?2
     ORDER BY due_date DESC LIMIT ${MAX_SUGGESTION_COUNT}`,
    [prefix, prefix + HIGHEST_CHARACTER],
  );
}
