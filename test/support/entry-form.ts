import { fillField, pressByTestId, renderApp } from './render-app';
import type { TestOptions } from './test-runtime';

/** The text to type, by the label of its field. */
type FieldTexts = Record<string, string>;

/** Opens a new Entry form and fills it. The default is "Rent" of 1,200.00, due today. */
export async function fillNewEntry(fields: FieldTexts = {}) {
  await pressByTestId('add-entry');
  for (const [label, text] of Object.entries({
    Amount: '1200.00',
    Description: 'Rent',
    ...fields,
  })) {
    await fillField(label, text);
  }
}

export async function addEntry(fields: FieldTexts = {}) {
  await fillNewEntry(fields);
  await pressByTestId('save-entry');
}

export async function renderNewEntry(fields: FieldTexts = {}, options: TestOptions = {}) {
  const app = await renderApp(options);
  await fillNewEntry(fields);
  return app;
}
