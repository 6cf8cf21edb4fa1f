import type {
  WidgetInfo,
  WidgetRepresentation,
  WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import type { Language } from '@/lib/i18n/locale';
import type { WidgetState } from '@/lib/services';
import { createWidgetTaskHandler } from '@/widget/widget-task-handler';

/** A node of the tree that the widget library sends to Android. */
interface WidgetNode {
  type: string;
  props: {
    text?: string;
    color?: string;
    backgroundColor?: string;
    width?: number | string;
    height?: number | string;
    clickAction?: string;
    clickActionData?: { uri?: string };
    accessibilityLabel?: string;
  };
  children: WidgetNode[];
}

export const WIDGET_INFO: WidgetInfo = {
  widgetName: 'MonthWidget',
  widgetId: 1,
  width: 320,
  height: 304,
  screenInfo: { screenWidthDp: 390, screenHeightDp: 844, density: 3, densityDpi: 480 },
};

export function buildWidgetState(overrides: Partial<WidgetState> = {}): WidgetState {
  return {
    snapshots: [],
    theme: 'light',
    accentColor: '#2563EB',
    language: 'en',
    firstWeekday: 0,
    ...overrides,
  };
}

/** Converts `widget` as the library does. `dark` is null unless Android selects the variant. */
export function buildNativeTrees(widget: WidgetRepresentation) {
  const { light, dark } = 'light' in widget ? widget : { light: widget, dark: null };
  return {
    light: buildWidgetTree(light) as WidgetNode,
    dark: dark && (buildWidgetTree(dark) as WidgetNode),
  };
}

/** Runs the headless task as Android does, and returns the light tree of each draw. */
export async function runWidgetTask(
  widgetAction: WidgetTaskHandlerProps['widgetAction'],
  deviceLanguage: Language = 'en',
): Promise<WidgetNode[]> {
  const trees: WidgetNode[] = [];
  const handleTask = createWidgetTaskHandler(() => ({ language: deviceLanguage, firstWeekday: 0 }));
  await handleTask({
    widgetAction,
    widgetInfo: WIDGET_INFO,
    renderWidget: (widget) => trees.push(buildNativeTrees(widget).light),
  });
  return trees;
}

function listNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...node.children.flatMap(listNodes)];
}

export function listTexts(tree: WidgetNode): string[] {
  return listNodes(tree).flatMap(({ props }) => props.text ?? []);
}

export function listDayCells(tree: WidgetNode) {
  return listNodes(tree)
    .filter(({ props }) => props.clickAction === 'OPEN_URI')
    .map(({ props, children: [badge, dot] }) => ({
      day: Number(badge?.props.text),
      uri: props.clickActionData?.uri,
      label: props.accessibilityLabel,
      badgeColor: badge?.props.backgroundColor,
      dotColor: dot?.props.backgroundColor,
    }));
}

export function listDottedDays(tree: WidgetNode): number[] {
  return listDayCells(tree).flatMap(({ day, dotColor }) => (dotColor ? [day] : []));
}
