import { render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StatusBar, StyleSheet } from 'react-native';

import { App } from '@/app/app';
import { buildEntry } from '@/test/support/builders';
import { pressByRole, pressByTestId, waitForIdle } from '@/test/support/render-app';
import {
  getRowValue,
  openRow,
  renderSettings,
  restartOnSettings,
} from '@/test/support/settings-screen';
import { HOUSEHOLD } from '@/test/support/test-runtime';

const LIGHT_BACKGROUND = '#FFFFFF';
const DARK_BACKGROUND = '#1C1C1E';
// The dark palette contains none of these: background, surface, border and secondary text.
const LIGHT_ONLY_COLORS = [LIGHT_BACKGROUND, '#F4F6FA', '#E8ECF2', '#5B6779'];

const mockUseColorScheme = jest.fn();
jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: () => mockUseColorScheme(),
}));

beforeEach(() => mockUseColorScheme.mockReturnValue('light'));

/** Lists the style values of every mounted native view, including those of inactive tabs. */
function listStyleValues(): unknown[] {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string').flatMap((node) =>
    Object.values(StyleSheet.flatten(node.props.style) ?? {}),
  );
}

function listDrawnLightColors(): string[] {
  const styleValues = listStyleValues();
  return LIGHT_ONLY_COLORS.filter((color) => styleValues.includes(color));
}

describe('acceptance check 12: dark theme', () => {
  test('replaces the light palette on Settings, the mounted Month and the tab bar', async () => {
    await renderSettings(HOUSEHOLD);
    expect(listDrawnLightColors()).toEqual(LIGHT_ONLY_COLORS);

    await pressByRole('radio', 'Dark');

    expect(listDrawnLightColors()).toEqual([]);
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F8FAFC' });
  });

  test.each(['tab-year', 'tab-search', 'add-entry', 'day-cell-2027-01-12'])(
    'applies to the screen behind %s',
    async (testId) => {
      await renderSettings(HOUSEHOLD);
      await pressByRole('radio', 'Dark');

      await pressByTestId('tab-month');
      await pressByTestId(testId);

      expect(listDrawnLightColors()).toEqual([]);
    },
  );

  test('applies to the cells of the calendar grid', async () => {
    await renderSettings({ entries: [buildEntry({ dueDate: '2027-01-20' })] });

    await pressByRole('radio', 'Dark');

    await pressByTestId('tab-month');
    const cell = screen.getByTestId('day-cell-2027-01-20');
    expect(cell).toHaveStyle({ backgroundColor: '#2C2C2E' });
    expect(within(cell).getByTestId('dot-payable')).toHaveStyle({ backgroundColor: '#FB7F7F' });
  });

  test('applies to a sheet', async () => {
    await renderSettings();
    await pressByRole('radio', 'Dark');

    await openRow('Font');

    expect(screen.getByLabelText('Font')).toHaveStyle({ backgroundColor: DARK_BACKGROUND });
  });

  test('applies to the status bar and the system UI', async () => {
    const { services } = await renderSettings();

    await pressByRole('radio', 'Dark');

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
    expect(services.systemUi).toMatchObject({ theme: 'dark', backgroundColor: DARK_BACKGROUND });
  });

  test('draws no light frame after a restart', async () => {
    const { services } = await renderSettings(HOUSEHOLD);
    await pressByRole('radio', 'Dark');
    screen.unmount();
    const committedValues = new Set<unknown>();
    let isMounted = false;
    function recordCommit() {
      if (isMounted) {
        listStyleValues().forEach((value) => committedValues.add(value));
      }
    }

    render(
      <Profiler id="app" onRender={recordCommit}>
        <App services={services} />
      </Profiler>,
    );
    // `screen` is not available during `render`, so the first commit is recorded after it.
    isMounted = true;
    recordCommit();
    await waitForIdle();

    expect(committedValues).toContain(DARK_BACKGROUND);
    expect(LIGHT_ONLY_COLORS.filter((color) => committedValues.has(color))).toEqual([]);
  });
});

test('the System theme follows a dark device', async () => {
  mockUseColorScheme.mockReturnValue('dark');

  const { services } = await renderSettings();

  expect(services.systemUi).toMatchObject({ theme: 'system', backgroundColor: DARK_BACKGROUND });
});

test('the Light theme overrides a dark device', async () => {
  mockUseColorScheme.mockReturnValue('dark');
  const { services } = await renderSettings();

  await pressByRole('radio', 'Light');

  expect(services.systemUi).toMatchObject({ theme: 'light', backgroundColor: LIGHT_BACKGROUND });
});

test('an accent applies at once', async () => {
  await renderSettings();

  await pressByRole('radio', 'Teal');

  expect(screen.getByTestId('add-entry')).toHaveStyle({ backgroundColor: '#0F766E' });
});

test('an accent survives a restart', async () => {
  const { services } = await renderSettings();
  await pressByRole('radio', 'Teal');

  await restartOnSettings(services);

  expect(screen.getByRole('radio', { name: 'Teal' })).toBeChecked();
});

test('an accent chosen in the dark theme survives a restart', async () => {
  const { services } = await renderSettings({ settings: { theme: 'dark' } });

  await pressByRole('radio', 'Teal');

  await restartOnSettings(services);
  expect(screen.getByTestId('add-entry')).toHaveStyle({ backgroundColor: '#2DD4BF' });
});

test('a stored accent outside the swatches shows Blue as selected', async () => {
  await renderSettings({ settings: { accentColor: '#123456' } });

  expect(screen.getByRole('radio', { name: 'Blue' })).toBeChecked();
});

test('a font applies at once', async () => {
  await renderSettings();
  await openRow('Font');

  await pressByRole('radio', /^Serif/);

  expect(screen.getByText('Version 1.0.0')).toHaveStyle({ fontFamily: 'Lora-Regular' });
});

test('a font survives a restart', async () => {
  const { services } = await renderSettings();
  await openRow('Font');
  await pressByRole('radio', /^Serif/);

  await restartOnSettings(services);

  expect(getRowValue('Font')).toBe('Serif');
});

test.each([
  ['serif', 'Lora-Bold'],
  ['rounded', 'Nunito-ExtraBold'],
] as const)(
  'the %s font draws a heading in %s without fontWeight',
  async (fontFamily, expected) => {
    await renderSettings({ settings: { fontFamily } });

    const style = StyleSheet.flatten(screen.getByRole('heading', { name: 'Settings' }).props.style);
    expect(style.fontFamily).toBe(expected);
    expect(style).not.toHaveProperty('fontWeight');
  },
);

test('each font option is drawn in its own font', async () => {
  await renderSettings({ settings: { fontFamily: 'serif' } });

  await openRow('Font');

  const fontFamilies = ['System', 'Serif', 'Rounded'].map(
    (label) => StyleSheet.flatten(screen.getByText(label).props.style).fontFamily,
  );
  expect(fontFamilies).toEqual([undefined, 'Lora-Bold', 'Nunito-ExtraBold']);
});

test('a text size applies to the sample at once', async () => {
  await renderSettings();
  await openRow('Text size');

  await pressByRole('radio', '130%');

  expect(screen.getByText('Rent is due tomorrow')).toHaveStyle({ fontSize: 19.5 });
});

test('a text size survives a restart', async () => {
  const { services } = await renderSettings();
  await openRow('Text size');
  await pressByRole('radio', '130%');

  await restartOnSettings(services);

  expect(getRowValue('Text size')).toBe('130%');
});

test('a stored text size between the options is shown and selects none of them', async () => {
  await renderSettings({ settings: { fontScale: 1.15 } });
  expect(getRowValue('Text size')).toBe('115%');

  await openRow('Text size');

  expect(screen.getByText('Sample at 115%')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});
