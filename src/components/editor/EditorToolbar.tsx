import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Box from 'lucide-react-native/icons/box';
import Brackets from 'lucide-react-native/icons/brackets';
import ChartArea from 'lucide-react-native/icons/chart-area';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Equal from 'lucide-react-native/icons/equal';
import Radical from 'lucide-react-native/icons/radical';
import Search from 'lucide-react-native/icons/search';
import Sigma from 'lucide-react-native/icons/sigma';
import SquareSigma from 'lucide-react-native/icons/square-sigma';
import Tangent from 'lucide-react-native/icons/tangent';
import Variable from 'lucide-react-native/icons/variable';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TypeMenuKind } from '../../lib/operations/catalog';
import type { SheetName } from '../../services/store/editor/editorState';
import { useAlgebraStore, useDispatch } from '../app/AppContext';
import type { IconComponent } from '../ui/icon';
import { sizes, spacing } from '../ui/tokens';
import { useIsPhoneLandscape } from '../ui/useIsPhoneLandscape';
import { useTheme } from '../ui/useTheme';
import { ToolbarButton } from './ToolbarButton';

const TYPE_MENU_ICONS: Record<TypeMenuKind, IconComponent> = {
  matrix: Brackets,
  array: Box,
  integral: ChartArea,
  sum: SquareSigma,
  derivative: Tangent,
  limit: ArrowRightToLine,
  equation: Equal,
  inequality: ChevronLeft,
  generic: Radical,
};

/** Of "Unevaluated", which needs more than a fifth of a 320 pt phone. */
const LONGEST_LABEL_WIDTH = 72;

interface EditorToolbarProps {
  typeMenuKind: TypeMenuKind;
  typeMenuTitle: string;
}

export const EditorToolbar = memo(function EditorToolbar({
  typeMenuKind,
  typeMenuTitle,
}: EditorToolbarProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isLandscape = useIsPhoneLandscape();
  const isUnevaluated = useAlgebraStore((state) => state.isUnevaluated);
  const toggleUnevaluated = useAlgebraStore((state) => state.toggleUnevaluated);
  const dispatch = useDispatch();
  const openSheet = (sheet: SheetName): boolean => dispatch({ type: 'openSheet', sheet });
  return (
    <View
      style={[
        styles.toolbar,
        { paddingBottom: Math.max(bottom, spacing.sm) },
        isLandscape
          ? styles.besideSourceLine
          : [styles.bar, { backgroundColor: colors.surface, borderTopColor: colors.border }],
      ]}
    >
      <View role="toolbar" style={styles.buttons}>
        <ToolbarButton
          label="Transform"
          icon={WandSparkles}
          onPress={() => openSheet('transform')}
        />
        <ToolbarButton
          label={typeMenuTitle}
          icon={TYPE_MENU_ICONS[typeMenuKind]}
          accessibilityHint="Opens the operations for this type"
          onPress={() => openSheet('type')}
        />
        <ToolbarButton label="Search" icon={Search} onPress={() => openSheet('search')} />
        <ToolbarButton
          label="Unevaluated"
          icon={Sigma}
          minWidth={LONGEST_LABEL_WIDTH}
          isActive={isUnevaluated}
          role="switch"
          aria-checked={isUnevaluated}
          accessibilityHint="Writes the next operation out instead of computing it"
          onPress={toggleUnevaluated}
        />
        <ToolbarButton label="Symbols" icon={Variable} onPress={() => openSheet('symbols')} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { alignItems: 'center', paddingTop: spacing.sm },
  bar: { borderTopWidth: sizes.border },
  besideSourceLine: { flex: 1, justifyContent: 'flex-end' },
  buttons: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
  },
});
