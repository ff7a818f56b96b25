import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeaderTitles } from './HeaderTitles';
import { IconButton } from './IconButton';
import { MaxFontScaleContext } from './Text';
import { MAX_BAR_FONT_SCALE, spacing } from './tokens';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Returns to the sheet's previous page. */
  onBack?: () => void;
  /** Trailing buttons, before Close. */
  children?: ReactNode;
}

export function SheetHeader({
  title,
  subtitle,
  onClose,
  onBack,
  children,
}: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.leadingTitles]}>
        <HeaderTitles title={title} subtitle={subtitle} variant="title" numberOfLines={2} />
      </View>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, paddingRight: spacing.xs },
  leadingTitles: { paddingLeft: spacing.md },
});
