import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useFormatter } from '@/hooks/use-formatter';
import { useQuery, type QueryLoader } from '@/hooks/use-query';
import { useRuntime, useToday } from '@/hooks/use-runtime';
import { buildRenewalDraft, getRenewalRange, type EndingSeries } from '@/lib/entries/renewal';
import { listEndingSeries } from '@/lib/storage/renewal-repository';
import { dismissRenewal } from '@/lib/store/renewal-actions';

/** Bills that were entered together end together. Further notices appear as these are handled. */
const MAX_NOTICE_COUNT = 2;

export function RenewalNotices(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const loadEndingSeries = useCallback<QueryLoader<EndingSeries[]>>(
    (sql) => listEndingSeries(sql, getRenewalRange(today), MAX_NOTICE_COUNT),
    [today],
  );
  const { data: endingSeries = [] } = useQuery(loadEndingSeries);

  return (
    <>
      {endingSeries.map((ending) => (
        <Banner
          key={ending.seriesId}
          icon="repeat"
          tone="warning"
          actions={[
            {
              label: t('form.renewal.dismiss'),
              onPress: () => void dismissRenewal(runtime, ending.seriesId),
            },
            {
              label: t('form.renewal.renew'),
              onPress: () => navigation.navigate('EntryForm', { draft: buildRenewalDraft(ending) }),
            },
          ]}
        >
          {t('form.renewal.notice', {
            description: ending.description,
            date: formatter.formatDate(ending.dueDate, 'monthDay'),
          })}
        </Banner>
      ))}
    </>
  );
}
