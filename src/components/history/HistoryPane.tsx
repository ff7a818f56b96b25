import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExportButton } from '../export/ExportButton';
import { HeaderTitles } from '../ui/HeaderTitles';
import { IconButton } from '../ui/IconButton';
import { sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { HistoryList } from './HistoryList';
import { useSlideshowLink } from './useSlideshowLink';

/** History beside the Editor, on a tablet. */
export function HistoryPane(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { canPlay, openSlideshow } = useSlideshowLink();
  return (
    <View style={[styles.pane, { borderLeftColor: colors.border }]}>
      <View style={styles.header}>
        <View style={styles.title}>
          <HeaderTitles title="History" variant="heading" numberOfLines={1} />
        </View>
        <IconButton
          icon={Play}
          label="Play slideshow"
          disabled={!canPlay}
          onPress={openSlideshow}
        />
        <ExportButton />
      </View>
      <HistoryList bottomInset={bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { width: sizes.sidePane, borderLeftWidth: sizes.border },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
});
