import { use, useImperativeHandle, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { PageBackContext } from './Overlay';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { spacing } from './tokens';
import { useIsPhoneLandscape } from './useIsPhoneLandscape';
import { useRevealedRange, type ContentRange } from './useRevealedRange';
import { useSheetLayout } from './useSheetLayout';

export interface SheetPanelProps
  extends Omit<SheetFrameProps, 'header'>, Omit<SheetHeaderProps, 'children'> {
  /** False if the children scroll on their own, as a virtualized list does. */
  isScrollable?: boolean;
  /**
   * The main button, which never scrolls. It is under the content, or in the header on a phone in
   * landscape, where the keyboard leaves no room for a footer.
   */
  action?: Pick<ButtonProps, 'label' | 'icon' | 'disabled' | 'onPress'>;
  /** The progress or failure of `action`, shown next to it. */
  status?: ReactNode;
  /** True while a keypad is docked under the sheet, which also moves `action` to the header. */
  isAboveKeypad?: boolean;
  /** The part of the content that is kept in view. */
  revealedRange?: ContentRange;
}

/** One page of a sheet. Render several in turn inside one `Overlay` for a sheet with pages. */
export function SheetPanel({
  height,
  isCentered,
  isScrollable = true,
  action,
  status,
  isAboveKeypad = false,
  revealedRange,
  children,
  ...headerProps
}: SheetPanelProps): ReactElement {
  const { onClose, onBack } = headerProps;
  useImperativeHandle(use(PageBackContext), () => onBack);
  const isActionInHeader = useIsPhoneLandscape() || isAboveKeypad;
  const revealProps = useRevealedRange(revealedRange);
  const hasFooter = action !== undefined && !isActionInHeader;
  const { bottomInset } = useSheetLayout();
  const bottomPadding = { paddingBottom: (isAboveKeypad ? 0 : bottomInset) + spacing.lg };

  return (
    <SheetFrame
      height={height}
      isCentered={isCentered}
      onClose={onClose}
      header={
        <SheetHeader {...headerProps}>
          {action && isActionInHeader && <Button {...action} isCompact />}
        </SheetHeader>
      }
    >
      {isActionInHeader && status ? <View style={styles.headerStatus}>{status}</View> : null}
      {isScrollable ? (
        <ScrollView
          {...revealProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, !hasFooter && bottomPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {hasFooter && (
        <View style={[styles.footer, bottomPadding]}>
          {status}
          <Button {...action} />
        </View>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  headerStatus: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
