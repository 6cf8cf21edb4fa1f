import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/app/app';
import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import type { Services } from '@/lib/services';

import { createPreviewServices, readStoredWidgetState } from './preview-services';
import { WidgetPreview } from './widget-preview';

// Phones draw no outline around a focused text field.
document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');

const parameters = new URLSearchParams(window.location.search);

function AppPreview(): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => {
    const start = performance.now();
    void createPreviewServices(parameters).then((previewServices) => {
      // The benchmark subtracts this from the start-up time.
      performance.measure('preview-setup', { start });
      window.previewServices = previewServices;
      setServices(previewServices);
    });
  }, []);
  return services && <App services={services} />;
}

function Preview(): ReactElement {
  return (
    <View style={styles.desktop}>
      <View role="main" style={styles.phone}>
        {parameters.get('view') === 'widget' ? (
          <WidgetPreview state={readStoredWidgetState()} />
        ) : (
          <AppPreview />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desktop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#DDE3EE' },
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: 960,
    overflow: 'hidden',
  },
});

registerRootComponent(Preview);
