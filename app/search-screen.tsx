import { useState, type ReactElement } from 'react';

import { SearchPanel } from '@/components/search/search-panel';
import { Screen } from '@/components/ui/screen';

import type { TabScreenProps } from './routes';

export function SearchScreen({ route: { params } }: TabScreenProps<'Search'>): ReactElement {
  // Each link passes a new `params` object. The tab button passes none and keeps the search.
  const [link, setLink] = useState({ params, sequenceNumber: 0 });
  if (params !== undefined && params !== link.params) {
    setLink({ params, sequenceNumber: link.sequenceNumber + 1 });
  }
  return (
    <Screen>
      {/* A new key resets the filters, the results and the scroll position together. */}
      <SearchPanel key={link.sequenceNumber} initialSearch={link.params} />
    </Screen>
  );
}
