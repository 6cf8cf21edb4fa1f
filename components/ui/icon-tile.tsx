import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  name: IconName;
  color?: ColorToken;
  background?: ColorToken;
  size?: number;
}

export const IconTile = memo(function IconTile({
  name,
  color = 'accent',
  background = 'accentTint',
  size = 40,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
