import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { Chip } from '../ui/Chip';
import type { ViewportControl } from './useViewport';

/** Shows the zoom after a pinch, and resets it. */
export function ZoomChip({ control }: { control: ViewportControl }): ReactElement {
  const label = `${Math.round(control.settledZoom * 100)}%`;
  return <Chip icon={Scan} label={label} aria-label="Reset zoom" onPress={control.resetZoom} />;
}
