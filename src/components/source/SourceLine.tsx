import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditorStore, useStores } from '../app/AppContext';
import { IconButton } from '../ui/IconButton';
import { radii, sizes, spacing, type ColorName } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { KeyCaptureField } from './KeyCaptureField';
import { SourceField } from './SourceField';
import { SourceNote } from './SourceNote';
import { useAndroidBack } from './useAndroidBack';

const ICON_SIZE = 18;

/** The formula as editable text. It also hosts the keyboard input of the formula itself. */
export const SourceLine = memo(function SourceLine(): ReactElement {
  const { colors } = useTheme();
  const { copySelection, paste } = useStores().editor.getState();
  const outlineColor = useEditorStore(({ typing, mode }): ColorName => {
    if (typing?.error) return 'removed';
    return mode === 'source' ? 'accent' : 'border';
  });
  useAndroidBack();

  return (
    <View>
      <KeyCaptureField />
      <View
        testID="source-box"
        style={[styles.box, { backgroundColor: colors.surface, borderColor: colors[outlineColor] }]}
      >
        <SourceField />
        <IconButton
          icon={Copy}
          iconSize={ICON_SIZE}
          label="Copy"
          color="textMuted"
          onPress={() => void copySelection()}
        />
        <IconButton
          icon={ClipboardPaste}
          iconSize={ICON_SIZE}
          label="Paste"
          color="textMuted"
          onPress={() => void paste()}
        />
      </View>
      <SourceNote />
    </View>
  );
});

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.md,
    borderWidth: sizes.focusBorder,
    borderRadius: radii.field,
  },
});
