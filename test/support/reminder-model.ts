interface ModelEntry {
  id: string;
  description: string;
  dueDate: string;
  isPaid: boolean;
}

export interface ModelReminder {
  entryId: string;
  title: string;
  fireAtMs: number;
  sound: boolean;
  asksToOpenApp: boolean;
}

const TITLE_ENDINGS: Record<number, string> = {
  0: 'is due today',
  1: 'is due tomorrow',
  3: 'is due in 3 days',
  7: 'is due in 7 days',
};

/** The reminder rules, computed over all entries in memory without any of the app's code. */
export class ReminderModel {
  readonly entries: ModelEntry[] = [];
  settings = { leadDays: [0, 1], notifyTime: '09:00', soundOn: true };
  /** The entries whose overdue reminder has fired. */
  readonly remindedIds = new Set<string>();

  listExpectedReminders(nowMs: number): ModelReminder[] {
    const openEntries = this.entries
      .filter((entry) => !entry.isPaid)
      .sort((left, right) => (left.dueDate + left.id < right.dueDate + right.id ? -1 : 1));
    const leadReminders = openEntries.flatMap((entry) =>
      this.settings.leadDays.map((leadDays) =>
        this.buildReminder(entry, TITLE_ENDINGS[leadDays]!, this.getTime(entry.dueDate, -leadDays)),
      ),
    );
    const overdueReminders = openEntries
      .filter((entry) => !this.remindedIds.has(entry.id))
      .sort((left, right) => Date.parse(right.dueDate) - Date.parse(left.dueDate))
      .map((entry) => this.buildReminder(entry, 'is overdue', this.getTime(entry.dueDate, 1)));
    const catchUpReminders = overdueReminders
      .filter(({ fireAtMs }) => fireAtMs <= nowMs)
      .slice(0, 20)
      .map((reminder) => ({ ...reminder, fireAtMs: this.getNextTime(nowMs) }));

    // The sort is stable, so the order of these lists breaks ties.
    const reminders = [...leadReminders, ...overdueReminders, ...catchUpReminders]
      .filter(({ fireAtMs }) => fireAtMs > nowMs)
      .sort((left, right) => left.fireAtMs - right.fireAtMs);
    if (reminders.length > 60) {
      reminders[59]!.asksToOpenApp = true;
    }
    return reminders.slice(0, 60);
  }

  private buildReminder(entry: ModelEntry, titleEnding: string, fireAtMs: number): ModelReminder {
    const title = `${entry.description} ${titleEnding}`;
    return {
      entryId: entry.id,
      title,
      fireAtMs,
      sound: this.settings.soundOn,
      asksToOpenApp: false,
    };
  }

  private getTime(date: string, dayOffset: number): number {
    const time = new Date(`${date}T${this.settings.notifyTime}`);
    return time.setDate(time.getDate() + dayOffset);
  }

  private getNextTime(nowMs: number): number {
    const today = new Date(nowMs).toLocaleDateString('sv');
    return this.getTime(today, this.getTime(today, 0) > nowMs ? 0 : 1);
  }
}
