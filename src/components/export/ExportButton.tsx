import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useDispatch } from '../app/AppContext';
import { IconButton } from '../ui/IconButton';

export function ExportButton(): ReactElement {
  const dispatch = useDispatch();
  const openSheet = (): void => void dispatch({ type: 'openSheet', sheet: 'export' });
  return <IconButton icon={Share} label="Export" onPress={openSheet} />;
}
