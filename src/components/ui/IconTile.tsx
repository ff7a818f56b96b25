import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './icon';
import { radii, sizes, spacing } from './tokens';
import { useTheme } from './useTheme';

interface IconTileProps {
  icon: IconComponent;
  isDestructive?: boolean;
}

/** The leading icon of a row. */
export function IconTile({ icon: Icon, isDestructive = false }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isDestructive ? colors.removedBackground : colors.accentBackground;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon size={sizes.icon} color={isDestructive ? colors.removed : colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { padding: spacing.sm, borderRadius: radii.key } });
