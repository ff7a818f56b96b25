import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Check from 'lucide-react-native/icons/check';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Divide from 'lucide-react-native/icons/divide';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pointer from 'lucide-react-native/icons/pointer';
import Presentation from 'lucide-react-native/icons/presentation';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { IconComponent } from '../ui/icon';

export interface HelpTopic {
  readonly icon: IconComponent;
  readonly title: string;
  readonly description: string;
}

export const GESTURE_TOPICS: readonly HelpTopic[] = [
  {
    icon: Pointer,
    title: 'Tap a part',
    description: 'Selects it. Type over it, or transform just that part.',
  },
  {
    icon: Maximize2,
    title: 'Tap again',
    description: 'Widens the selection. Its handles take in the terms next to it.',
  },
  {
    icon: TextCursor,
    title: 'Touch and hold between terms',
    description: 'Places a caret, so you can insert something new.',
  },
  {
    icon: Divide,
    title: 'Tap an operator',
    description: 'Changes it to +, ·, −, /, = or ^, or removes it.',
  },
  {
    icon: MoveHorizontal,
    title: 'Drag a term sideways',
    description:
      'Reorders it, or moves it across the equals sign. Drop a whole equation on another to substitute it.',
  },
  { icon: ZoomIn, title: 'Pinch', description: 'Zooms the current line.' },
];

export const WORKFLOW_TOPICS: readonly HelpTopic[] = [
  {
    icon: CornerDownLeft,
    title: 'Write line by line',
    description:
      'Next line opens an empty line, and New problem starts afresh. Tap a problem’s heading to name, move or delete it.',
  },
  {
    icon: Bookmark,
    title: 'Define a name',
    description:
      'After f(x) := x² or g := 9.81, the rest of the problem can use it. Definitions, under ⋯ at the top, reach every problem.',
  },
  {
    icon: Ellipsis,
    title: 'Go back to any line',
    description:
      'Tap it, then use its options to correct it, add a note or delete it. Later lines stay, and Undo takes anything back.',
  },
  {
    icon: WandSparkles,
    title: 'Choose by the result',
    description:
      'Transform shows each result first. The rest of the formula stays as you wrote it.',
  },
  {
    icon: Check,
    title: 'Every line is checked',
    description: 'A check mark is proved. Tap “Differs” to see what went wrong, and to correct it.',
  },
  {
    icon: Lightbulb,
    title: 'Stuck? Ask for a hint',
    description:
      'Hint says what to do next, and shows the step only if you ask. Practice, in a session’s menu, keeps results hidden too.',
  },
  {
    icon: ChartSpline,
    title: 'Show steps and Plot',
    description: 'Both are in Transform. Steps appear one at a time.',
  },
  {
    icon: Presentation,
    title: 'Replay it',
    description: 'History shows what each step changed, and plays the steps as a slideshow.',
  },
];

export const SHARING_TOPICS: readonly HelpTopic[] = [
  {
    icon: FileText,
    title: 'Hand it in',
    description:
      'Export, under ⋯ at the top of a session, makes a PDF, a web page, a Python script, or LaTeX to paste or as a .tex file.',
  },
  {
    icon: Share,
    title: 'Give it to someone',
    description:
      'A session file (.termwise) keeps the notes and definitions, and can be worked on in another Termwise.',
  },
  {
    icon: FolderOpen,
    title: 'Open a file or a backup',
    description:
      'Tap it in another app, or tap the folder on the Sessions screen. Your own work is never overwritten, and every line is checked again.',
  },
];

/** Each is shown beside what the parser makes of it. */
export const INPUT_EXAMPLES = [
  '2x^2 + 3x - 1',
  '(a+b)/(2c)',
  'sqrt(x) + |y|',
  'sin^2 x + ln x',
  'e^(i pi)',
  'x_1 + theta',
  '0 < x <= 5',
  'd/dx(x^3)',
  '∫ x^2 dx',
  'Sum(k, (k, 1, n))',
  '[[1,2],[3,4]]',
  '\\frac{1}{\\sqrt{2}}',
] as const;

export const PRIVACY_TOPIC: HelpTopic = {
  icon: ShieldCheck,
  title: 'Only what you share leaves this device',
  description:
    'Termwise has no account, no ads and no tracking, and never uses the network. Your sessions ' +
    'are left out of cloud backups, so back them up yourself before you change phones.',
};
