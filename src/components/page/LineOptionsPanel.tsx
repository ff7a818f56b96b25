import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { convertToDefinition } from '../../lib/definitions/convertToDefinition';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import type { Line } from '../../lib/page/line';
import { useDispatch } from '../app/AppContext';
import { OptionList } from '../ui/OptionList';
import { SheetPanel } from '../ui/SheetPanel';
import { useSheetAction } from './useSheetAction';

interface LineOptionsPanelProps {
  line: Line;
  onClose: () => void;
}

export function LineOptionsPanel({ line, onClose }: LineOptionsPanelProps): ReactElement {
  const dispatch = useDispatch();
  const closeWith = useSheetAction();
  const { id: stepId, note } = line.step;
  const formula = getStepExpression(line.step);
  const canDefine = formula !== null && convertToDefinition(formula) !== null;
  return (
    <SheetPanel title="This line" onClose={onClose}>
      <OptionList
        options={[
          {
            label: 'Correct this line',
            icon: Pencil,
            onPress: () => closeWith({ type: 'correctLine' }),
          },
          {
            label: 'Insert a line below',
            icon: CornerDownLeft,
            onPress: () => closeWith({ type: 'nextLine' }),
          },
          canDefine && {
            label: 'Use as a definition',
            icon: Bookmark,
            onPress: () => closeWith({ type: 'useAsDefinition' }),
          },
          {
            label: note === null ? 'Add a note' : 'Edit the note',
            icon: MessageSquareText,
            onPress: () => dispatch({ type: 'openSheet', sheet: 'note' }),
          },
          {
            label: 'Change the label',
            icon: Type,
            onPress: () => dispatch({ type: 'openSheet', sheet: 'label' }),
          },
          line.above !== null && {
            label: 'Start a new problem here',
            icon: ListOrdered,
            onPress: () => closeWith({ type: 'startProblemAt', stepId }),
          },
          {
            label: 'Use in a new problem',
            icon: Copy,
            onPress: () => closeWith({ type: 'useInNewProblem', stepId }),
          },
          {
            label: 'Delete this line',
            icon: Trash2,
            isDestructive: true,
            onPress: () => closeWith({ type: 'deleteLine', stepId }),
          },
        ]}
      />
    </SheetPanel>
  );
}
