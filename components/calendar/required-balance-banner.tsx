import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-runtime';
import type { RequiredBalance } from '@/lib/forecast/required-balance';

/** Draws the amount itself: `Trans` would parse a currency symbol such as `<b>` as markup. */
function BalanceFigure({ text }: { text: string }): ReactElement {
  return (
    <AppText testID="required-balance" variant="label" weight="heavy" color="accent">
      {text}
    </AppText>
  );
}

export function RequiredBalanceBanner({
  requiredBalanceCents,
  throughDate,
}: RequiredBalance): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  return (
    <Banner icon="wallet-outline" tone="accent">
      <Trans
        i18nKey="calendar.requiredBalance"
        values={{ date: formatter.formatNearDate(throughDate, today) }}
        components={{
          amount: <BalanceFigure text={formatter.formatMoney(requiredBalanceCents)} />,
        }}
      />
    </Banner>
  );
}
