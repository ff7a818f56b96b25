import type { ReactElement } from 'react';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useIsTablet } from './useIsTablet';

interface SheetProps extends Omit<SheetPanelProps, 'isCentered'> {
  isVisible: boolean;
}

/** A sheet with one page. It has no formula to leave in view, so a tablet centres it. */
export function Sheet({ isVisible, ...props }: SheetProps): ReactElement {
  const isTablet = useIsTablet();
  return (
    <Overlay isVisible={isVisible} onClose={props.onClose} animation={isTablet ? 'fade' : 'slide'}>
      <SheetPanel {...props} isCentered={isTablet} />
    </Overlay>
  );
}
