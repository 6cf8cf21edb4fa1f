import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { AndroidConfig, withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

// Android resources use `in`, the withdrawn ISO 639 code, for Indonesian.
const RESOURCE_DIRECTORIES = { en: 'values', pt: 'values-pt', es: 'values-es', id: 'values-in' };

function buildStringItem(name: string, text: string) {
  return AndroidConfig.Resources.buildResourceItem({ name, value: text });
}

/** Writes the widget's name and description, which the launcher's picker shows, in each language. */
const withWidgetStrings: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      for (const [language, directory] of Object.entries(RESOURCE_DIRECTORIES)) {
        const translationPath = join(projectRoot, 'constants/translations', `${language}.json`);
        const { label, description }: Record<'label' | 'description', string> = JSON.parse(
          await readFile(translationPath, 'utf8'),
        ).widget;
        const items = [
          buildStringItem('widget_label', label),
          buildStringItem('widget_description', description),
        ];
        await XML.writeXMLAsync({
          path: join(platformProjectRoot, 'app/src/main/res', directory, 'widget_strings.xml'),
          xml: { resources: { string: items } },
        });
      }
      return modConfig;
    },
  ]);

export default withWidgetStrings;
