import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { LinkSource } from '@/lib/services';

/** A development build is launched with a URL of this host, which names the Metro server. */
const DEVELOPMENT_CLIENT_URL_PATTERN = /^[^:]+:\/\/expo-development-client\b/;

/**
 * expo-linking stores each URL before the `url` event. Reading and clearing the stored one reports
 * it once, whereas `getInitialURL` returns the launch URL again on every call.
 */
export const linkSource: LinkSource = {
  subscribe(listener) {
    function consumeUrl(): void {
      const url = getLinkingURL();
      if (!url) {
        return;
      }
      clearInitialURL();
      if (!DEVELOPMENT_CLIENT_URL_PATTERN.test(url)) {
        listener(url);
      }
    }

    const subscription = addEventListener('url', consumeUrl);
    consumeUrl();
    return () => subscription.remove();
  },
};
