import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, useColorScheme, View, type TextStyle } from 'react-native';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';

import type { WidgetState } from '@/lib/services';
import { buildWidget } from '@/widget/build-widget';
import { DayDot, type DayProps } from '@/widget/day-cell';
import { buildEmptyWidgetState } from '@/widget/widget-state';

const WIDGET_SIZE = { width: Math.min(350, window.innerWidth - 32), height: 304 };

interface WidgetProps {
  style?: Record<string, string | number>;
  children?: ReactNode;
  text?: string;
  svg?: string;
}

function convertStyle(style: WidgetProps['style'] = {}): TextStyle {
  return Object.fromEntries(
    Object.entries(style).map(([name, value]) => [name, value === 'match_parent' ? '100%' : value]),
  );
}

/** Calls widget components as the library does, and maps its primitives to React Native views. */
function convertElement(element: ReactElement, testID?: string): ReactElement {
  const props = element.props as WidgetProps;
  const style = convertStyle(props.style);
  switch (element.type) {
    case FlexWidget:
      return (
        <View testID={testID} style={style}>
          {Children.map(props.children, (child) => isValidElement(child) && convertElement(child))}
        </View>
      );
    case TextWidget:
      // Android centers text vertically in a view of fixed height.
      return (
        <Text style={[styles.text, style, { lineHeight: style.height as number | undefined }]}>
          {props.text}
        </Text>
      );
    case SvgWidget:
      return <SvgXml xml={props.svg ?? null} style={style} />;
    case DayDot: {
      const dayProps = element.props as DayProps;
      return convertElement(DayDot(dayProps), `widget-dot-${dayProps.date}`);
    }
    default:
      return convertElement((element.type as (props: WidgetProps) => ReactElement)(props));
  }
}

/** Draws the Android widget on a wallpaper. With a null `state`, the app has stored none yet. */
export function WidgetPreview({ state }: { state: WidgetState | null }): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const widget = buildWidget(
    state ?? buildEmptyWidgetState({ language: 'en', firstWeekday: 0 }),
    WIDGET_SIZE,
  );
  return (
    <View testID="widget-wallpaper" style={styles.wallpaper}>
      <View testID="widget" style={WIDGET_SIZE}>
        {convertElement('light' in widget ? widget[colorScheme] : widget)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { flex: 1, alignItems: 'center', paddingTop: 68, backgroundColor: '#6F8BC2' },
  text: { fontFamily: 'Roboto, sans-serif' },
});
