import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useStores } from '../app/AppContext';
import { IconButton } from '../ui/IconButton';
import { ExportSheet } from './ExportSheet';

/** A header's Export button, with the sheet that it opens. */
export function ExportButton(): ReactElement {
  const { typing } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function showSheet(): void {
    if (typing.getState().finishTyping()) setIsSheetVisible(true);
  }

  return (
    <>
      <IconButton icon={Share} label="Export" onPress={showSheet} />
      <ExportSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
