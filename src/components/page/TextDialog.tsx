import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { splitMathText } from '../../lib/mathText/mathText';
import { MathText } from '../formula/MathText';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { sizes, spacing } from '../ui/tokens';

interface TextDialogProps {
  isVisible: boolean;
  /** Also the field's accessible name. */
  title: string;
  initialText: string;
  placeholder: string;
  maxLength: number;
  isMultiline?: boolean;
  onSave: (text: string) => void;
  onCancel: () => void;
}

/** Edits text that can hold mathematics. Only Cancel drops it: a tap outside the dialog saves. */
export function TextDialog(props: TextDialogProps): ReactElement {
  const { isVisible, title, initialText, isMultiline = false, onSave, onCancel } = props;
  const [text, setText] = useState(initialText);
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) setText(initialText);
  }
  const hasMath = splitMathText(text).some(({ kind }) => kind === 'math');
  const saveText = (): void => (text === initialText ? onCancel() : onSave(text));

  return (
    <Dialog
      isVisible={isVisible}
      title={title}
      actions={[{ label: 'Save', onPress: saveText }]}
      onClose={onCancel}
      onDismiss={saveText}
    >
      <TextField
        label={title}
        isLabelHidden
        value={text}
        placeholder={props.placeholder}
        maxLength={props.maxLength}
        multiline={isMultiline}
        autoFocus
        returnKeyType={isMultiline ? 'default' : 'done'}
        onChangeText={setText}
        onSubmitEditing={isMultiline ? undefined : saveText}
        style={isMultiline && styles.multiline}
      />
      {hasMath ? (
        <MathText text={text} />
      ) : (
        <Text variant="caption" color="textMuted">
          Write math between dollar signs, as in $x^2$.
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  multiline: {
    height: 2 * sizes.button,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
