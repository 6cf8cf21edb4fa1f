import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import { useAppState } from '@/hooks/use-runtime';
import { useSettingsSave } from '@/hooks/use-settings-save';
import { formatTimeOfDay, parseTimeOfDay } from '@/lib/dates/time-of-day';

import { SaveFooter } from './save-footer';
import { TimePicker } from './time-picker';
import type { SettingsSheetProps } from './value-row';

export function NotifyTimeSheet({ onClose }: SettingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const notifyTime = useAppState((state) => state.settings.notifyTime);
  const [time, setTime] = useState(parseTimeOfDay(notifyTime));
  const { saveError, saveChanges } = useSettingsSave(onClose);
  return (
    <Sheet
      title={t('settings.time.label')}
      onClose={onClose}
      footer={
        <SaveFooter
          saveError={saveError}
          onSave={() => saveChanges({ notifyTime: formatTimeOfDay(time) })}
          onCancel={onClose}
        />
      }
    >
      <TimePicker time={time} onChange={setTime} />
    </Sheet>
  );
}
