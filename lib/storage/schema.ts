const INITIAL_SCHEMA = `
CREATE TABLE series (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('installments', 'recurring')),
  interval TEXT NOT NULL
    CHECK (interval IN ('weekly', 'biweekly', 'monthly', 'quarterly', 'semiannual', 'yearly')),
  count INTEGER NOT NULL CHECK (count BETWEEN 2 AND 120),
  total_cents INTEGER CHECK (total_cents > 0),
  first_due_date TEXT NOT NULL CHECK (first_due_date IS date(first_due_date)),
  CHECK ((kind = 'recurring') = (total_cents IS NULL)),
  CHECK (kind = 'recurring' OR interval = 'monthly')
) STRICT;

CREATE TABLE entries (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('payable', 'receivable')),
  description TEXT NOT NULL CHECK (length(description) BETWEEN 1 AND 60),
  amount_cents INTEGER NOT NULL CHECK (amount_cents BETWEEN 1 AND 99999999999),
  due_date TEXT NOT NULL
    CHECK (due_date IS date(due_date) AND due_date BETWEEN '1900-01-01' AND '2199-12-31'),
  status TEXT NOT NULL CHECK (status IN ('open', 'paid')),
  paid_date TEXT CHECK (paid_date IS date(paid_date)),
  series_id TEXT REFERENCES series (id),
  series_index INTEGER CHECK (series_index BETWEEN 1 AND series_count),
  series_count INTEGER CHECK (series_count BETWEEN 2 AND 120),
  note TEXT NOT NULL CHECK (length(note) <= 200),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  -- Without case and accents, for search and suggestions.
  folded_description TEXT NOT NULL,
  folded_note TEXT NOT NULL,
  CHECK ((status = 'open') = (paid_date IS NULL)),
  CHECK ((series_id IS NULL) = (series_index IS NULL)),
  CHECK ((series_id IS NULL) = (series_count IS NULL))
) STRICT;

-- Covers the totals of a period, including those of a text search.
CREATE INDEX entries_by_due_date
  ON entries (due_date, status, type, amount_cents, folded_description, folded_note);
CREATE INDEX open_entries_by_due_date ON entries (due_date, status, type, amount_cents)
  WHERE status = 'open';
CREATE INDEX final_entries_by_due_date ON entries (due_date) WHERE series_index = series_count;
CREATE INDEX entries_by_description ON entries (folded_description, due_date);
CREATE UNIQUE INDEX entries_by_series ON entries (series_id, series_index)
  WHERE series_id IS NOT NULL;

CREATE TABLE reminder_links (
  entry_id TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
  -- -1 is the overdue reminder.
  lead_days INTEGER NOT NULL CHECK (lead_days IN (-1, 0, 1, 3, 7)),
  notification_id TEXT NOT NULL,
  fire_at TEXT NOT NULL,
  -- Only the overdue reminder's link is kept after delivery, so that it is not repeated.
  is_delivered INTEGER NOT NULL DEFAULT 0 CHECK (is_delivered IN (0, lead_days = -1)),
  PRIMARY KEY (entry_id, lead_days)
) STRICT, WITHOUT ROWID;

CREATE INDEX pending_reminder_links ON reminder_links (entry_id) WHERE is_delivered = 0;

CREATE TRIGGER reset_reminder_links AFTER UPDATE OF due_date, status ON entries
WHEN new.due_date != old.due_date OR new.status != old.status
BEGIN DELETE FROM reminder_links WHERE entry_id = new.id; END;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  font_family TEXT NOT NULL CHECK (font_family IN ('system', 'serif', 'rounded')),
  font_scale REAL NOT NULL CHECK (font_scale BETWEEN 0.9 AND 1.3),
  accent_color TEXT NOT NULL,
  theme TEXT NOT NULL CHECK (theme IN ('light', 'dark', 'system')),
  sound_on INTEGER NOT NULL CHECK (sound_on IN (0, 1)),
  notify_time TEXT NOT NULL CHECK (notify_time GLOB '[0-2][0-9]:[0-5][0-9]' AND notify_time < '24'),
  lead_days TEXT NOT NULL CHECK (json_type(lead_days) = 'array'),
  currency_symbol TEXT NOT NULL CHECK (length(currency_symbol) <= 4),
  decimal_separator TEXT NOT NULL CHECK (decimal_separator IN ('.', ',')),
  last_unlock_at TEXT
) STRICT;

-- The remaining tables hold state that is no setting and stays out of backups.
CREATE TABLE app_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  -- Maintained by triggers, because count(*) takes longer as history grows.
  entry_count INTEGER NOT NULL DEFAULT 0,
  last_backup_at TEXT,
  -- The time of the oldest change to entries that no backup holds.
  backup_outdated_at TEXT,
  has_requested_permission INTEGER NOT NULL DEFAULT 0 CHECK (has_requested_permission IN (0, 1))
) STRICT;
INSERT INTO app_state (id) VALUES (1);

CREATE TRIGGER increment_entry_count AFTER INSERT ON entries
BEGIN UPDATE app_state SET entry_count = entry_count + 1; END;
CREATE TRIGGER decrement_entry_count AFTER DELETE ON entries
BEGIN UPDATE app_state SET entry_count = entry_count - 1; END;

CREATE TABLE dismissed_renewals (
  series_id TEXT PRIMARY KEY REFERENCES series (id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
`;

/** The script at index N upgrades `user_version` N to N + 1. Append; never edit a released one. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
