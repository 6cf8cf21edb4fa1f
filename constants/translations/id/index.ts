import backup from './backup.json';
import calendar from './calendar.json';
import common from './common.json';
import entries from './entries.json';
import form from './form.json';
import lock from './lock.json';
import reminders from './reminders.json';
import report from './report.json';
import search from './search.json';
import settings from './settings.json';
import widget from './widget.json';
import year from './year.json';

export default {
  backup,
  calendar,
  common,
  entries,
  form,
  lock,
  reminders,
  report,
  search,
  settings,
  widget,
  year,
};
