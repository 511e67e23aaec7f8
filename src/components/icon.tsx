import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Compass from 'lucide-react-native/icons/compass';
import Database from 'lucide-react-native/icons/database';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Flag from 'lucide-react-native/icons/flag';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import History from 'lucide-react-native/icons/history';
import Minus from 'lucide-react-native/icons/minus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { type ColorName, colors, useTheme } from './theme';

const ICONS = {
  alertsOff: BellOff,
  auto: Activity,
  back: ChevronLeft,
  backup: Archive,
  calendar: CalendarDays,
  check: Check,
  close: X,
  csv: FileSpreadsheet,
  database: Database,
  delete: Trash,
  down: ChevronDown,
  edit: Pencil,
  finish: Flag,
  forward: ChevronRight,
  haptics: Vibrate,
  history: History,
  minus: Minus,
  notFound: Compass,
  note: NotebookPen,
  play: Play,
  plus: Plus,
  privacy: ShieldCheck,
  progress: TrendingUp,
  record: Trophy,
  restore: ArchiveRestore,
  settings: Settings,
  sound: Volume2,
  storage: HardDrive,
  swap: Repeat,
  tap: Pointer,
  timer: Timer,
  undo: Undo2,
  update: CircleArrowUp,
  warning: TriangleAlert,
  workout: Dumbbell,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or row around an icon carries the accessible name. */
export function Icon({ name, color = 'text', size }: IconProps) {
  const { sizes } = useTheme();
  const LucideIcon = ICONS[name];
  return (
    <View aria-hidden>
      <LucideIcon color={colors[color]} size={size ?? sizes.icon} strokeWidth={2.2} />
    </View>
  );
}
