import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { memo, type Dispatch, type ReactElement } from 'react';
import { IconButton } from '../ui/IconButton';
import type { InteractionAction } from './plotInteraction';

const ZOOM_FACTOR = 2;

interface ZoomButtonsProps {
  dispatch: Dispatch<InteractionAction>;
}

export const ZoomButtons = memo(function ZoomButtons({ dispatch }: ZoomButtonsProps): ReactElement {
  const zoomBy = (factor: number): void => dispatch({ type: 'zoom', factor });
  return (
    <>
      <IconButton icon={Minus} label="Zoom out" onPress={() => zoomBy(1 / ZOOM_FACTOR)} />
      <IconButton icon={Plus} label="Zoom in" onPress={() => zoomBy(ZOOM_FACTOR)} />
      <IconButton icon={Scan} label="Reset view" onPress={() => dispatch({ type: 'reset' })} />
    </>
  );
});
