import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';
import { KEY_GAP, useKeypadMetrics } from './keypadMetrics';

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

const MAX_TAB_FONT_SCALE = 1.15;
/** Below this window width at the default text size, the full titles run into each other. */
const MIN_FULL_TITLE_WIDTH = 375;
const LETTERS_TITLE = 'xy·αβ';

interface KeypadTabsProps {
  tabs: readonly KeyboardTab[];
  selectedTab: KeyboardTab;
  onSelect: (tab: KeyboardTab) => void;
}

/** If the window has no room for every touch target, the two alphabets share a tab that alternates. */
export function KeypadTabs({ tabs, selectedTab, onSelect }: KeypadTabsProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasShortTitles = useKeypadMetrics().isWide || width / fontScale < MIN_FULL_TITLE_WIDTH;
  const sharesLetterTab = tabs.length * sizes.touchTarget > width - 2 * KEY_GAP;
  const hiddenAlphabet = selectedTab === 'greek' ? 'latin' : 'greek';

  function renderTab(tab: KeyboardTab): ReactElement {
    const isSelected = tab === selectedTab;
    const isShared = sharesLetterTab && (tab === 'latin' || tab === 'greek');
    const { title, shortTitle = title, label } = TABS[tab];
    const ownTitle = hasShortTitles ? shortTitle : title;
    return (
      <Touchable
        key={isShared ? 'letters' : tab}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        accessibilityHint={isShared && isSelected ? 'Shows the other alphabet' : undefined}
        onPress={() => onSelect(isShared && isSelected ? hiddenAlphabet : tab)}
        style={styles.tab}
      >
        <Text
          variant="captionStrong"
          color={isSelected ? 'accent' : 'textMuted'}
          maxFontSizeMultiplier={width < MIN_FULL_TITLE_WIDTH ? 1 : MAX_TAB_FONT_SCALE}
        >
          {isShared ? LETTERS_TITLE : ownTitle}
        </Text>
        {isSelected && <View style={[styles.indicator, { backgroundColor: colors.accent }]} />}
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.filter((tab) => !sharesLetterTab || tab !== hiddenAlphabet).map(renderTab)}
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
  indicator: {
    position: 'absolute',
    bottom: spacing.sm,
    width: spacing.lg,
    height: spacing.xxs,
    borderRadius: radii.pill,
  },
});
