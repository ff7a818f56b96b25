import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeaderTitles } from './HeaderTitles';
import { IconButton } from './IconButton';
import { sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** Makes the title a button. */
  titleAction?: { hint: string; onPress: () => void };
  /** Trailing icon buttons. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  titleAction,
  children,
}: ScreenHeaderProps): ReactElement {
  const titles = (
    <HeaderTitles title={title} subtitle={subtitle} variant="heading" numberOfLines={1} />
  );
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      {titleAction ? (
        <Touchable
          accessibilityHint={titleAction.hint}
          onPress={titleAction.onPress}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
