import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useEditorStore } from '../app/AppContext';
import { useSheetAction } from '../page/useSheetAction';
import { OptionList } from '../ui/OptionList';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SheetPanel } from '../ui/SheetPanel';
import { SwitchRow } from '../ui/SwitchRow';
import { spacing } from '../ui/tokens';
import { useOpenHistory } from './useOpenHistory';

const ANGLE_UNITS = [
  { value: 'radians', label: 'Radians' },
  { value: 'degrees', label: 'Degrees' },
] as const;

export function SessionOptionsPanel({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useDispatch();
  const closeWith = useSheetAction();
  const openHistory = useOpenHistory();
  const angleUnit = useEditorStore(({ document }) => document.angleUnit);
  const isPractice = useEditorStore(({ document }) => document.isPractice);

  function openHelp(): void {
    onClose();
    router.push('/help');
  }

  return (
    <SheetPanel title="This session" onClose={onClose}>
      <View style={styles.content}>
        <SegmentedControl
          label="Angles"
          options={ANGLE_UNITS}
          value={angleUnit}
          onChange={(unit) => dispatch({ type: 'setAngleUnit', angleUnit: unit })}
        />
        <SwitchRow
          label="Practice"
          description="Marks every line that differs, and keeps results hidden until you ask."
          isOn={isPractice}
          onChange={(isOn) => dispatch({ type: 'setPractice', isPractice: isOn })}
        />
        <OptionList
          options={[
            {
              label: 'Definitions',
              icon: Bookmark,
              onPress: () => closeWith({ type: 'openDefinitions' }),
            },
            {
              label: 'Rename',
              icon: Pencil,
              onPress: () => dispatch({ type: 'openSheet', sheet: 'rename' }),
            },
            { label: 'History', icon: History, onPress: openHistory },
            {
              label: 'Export',
              icon: Share,
              onPress: () => dispatch({ type: 'openSheet', sheet: 'export' }),
            },
            { label: 'Help', icon: CircleQuestionMark, onPress: openHelp },
          ]}
        />
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
