import type { SqlConnection } from '@/lib/services';
import type { Settings } from '@/lib/settings/settings';

import type { SqlReader } from './database';

type SettingsRow = Omit<Settings, 'soundOn' | 'leadDays'> & { soundOn: number; leadDays: string };

export async function findSettings(sql: SqlReader): Promise<Settings | undefined> {
  const [row] = await sql.queryRows<SettingsRow>(
    `SELECT font_family AS fontFamily, font_scale AS fontScale, accent_color AS accentColor, theme,
       sound_on AS soundOn, notify_time AS notifyTime, lead_days AS leadDays,
       currency_symbol AS currencySymbol, decimal_separator AS decimalSeparator,
       last_unlock_at AS lastUnlockAt
     FROM settings`,
  );
  return (
    row && { ...row, soundOn: row.soundOn === 1, leadDays: JSON.parse(row.leadDays) as number[] }
  );
}

export function saveSettings(sql: SqlConnection, settings: Settings): Promise<void> {
  return sql.runStatement(
    `REPLACE INTO settings (id, font_family, font_scale, accent_color, theme, sound_on, notify_time,
       lead_days, currency_symbol, decimal_separator, last_unlock_at)
     VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      settings.fontFamily,
      settings.fontScale,
      settings.accentColor,
      settings.theme,
      Number(settings.soundOn),
      settings.notifyTime,
      JSON.stringify(settings.leadDays),
      settings.currencySymbol,
      settings.decimalSeparator,
      settings.lastUnlockAt,
    ],
  );
}
