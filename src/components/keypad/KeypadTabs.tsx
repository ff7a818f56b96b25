import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';

export type KeypadTab =
  'numbers' | 'functions' | 'calculus' | 'matrix' | 'units' | 'latin' | 'greek';

/** `system` is the system keyboard, which replaces the keypad's page. */
export type KeyboardTab = KeypadTab | 'system';

interface TabTexts {
  readonly title: string;
  /** Replaces `title` in a narrow window. */
  readonly shortTitle?: string;
  readonly label: string;
}

const TABS: Record<KeyboardTab, TabTexts> = {
  numbers: { title: '123', label: '123, numbers' },
  functions: { title: 'f(x)', label: 'f(x), functions' },
  calculus: { title: 'Calculus', shortTitle: 'Calc', label: 'Calculus' },
  matrix: { title: 'Matrix', label: 'Matrix' },
  units: { title: 'Units', label: 'Units' },
  latin: { title: 'xyz', label: 'xyz, Latin letters' },
  greek: { title: 'αβγ', label: 'αβγ, Greek letters' },
  system: { title: 'abc', label: 'abc, system keyboard' },
};

/** Eight tabs have to fit a 320 pt phone. */
const MAX_TAB_FONT_SCALE = 1.15;
/** Below this window width, the full titles leave no room for eight touch targets. */
const MIN_FULL_TITLE_WIDTH = 375;

interface KeypadTabsProps {
  tabs: readonly KeyboardTab[];
  selectedTab: KeyboardTab;
  onSelect: (tab: KeyboardTab) => void;
}

export function KeypadTabs({ tabs, selectedTab, onSelect }: KeypadTabsProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_FULL_TITLE_WIDTH;
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => {
        const isSelected = tab === selectedTab;
        const { title, shortTitle = title, label } = TABS[tab];
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={[styles.tab, isNarrow && styles.narrowTab]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'accent' : 'textMuted'}
              maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
            >
              {isNarrow ? shortTitle : title}
            </Text>
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors.accent }]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  narrowTab: { minWidth: 0 },
  indicator: {
    position: 'absolute',
    bottom: spacing.sm,
    width: spacing.lg,
    height: spacing.xxs,
    borderRadius: radii.pill,
  },
});
