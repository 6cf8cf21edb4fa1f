import { BACKUP_STATES } from './backup-states';
import { CALENDAR_STATES } from './calendar-states';
import { FORM_STATES } from './form-states';
import { SEARCH_STATES } from './search-states';
import { SETTINGS_STATES } from './settings-states';
import { SYSTEM_STATES } from './system-states';

/** Each state is captured by `npm run screenshots` and checked by accessibility.spec.ts. */
export const SCREEN_STATES = [
  ...CALENDAR_STATES,
  ...FORM_STATES,
  ...SEARCH_STATES,
  ...SETTINGS_STATES,
  ...BACKUP_STATES,
  ...SYSTEM_STATES,
];
