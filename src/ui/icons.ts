// One import an icon: Metro does not shake unused exports out of the package root.
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Baseball from 'lucide-react-native/icons/baseball';
import Binoculars from 'lucide-react-native/icons/binoculars';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Info from 'lucide-react-native/icons/info';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  add: Plus,
  addPlayer: UserPlus,
  archive: Archive,
  back: ChevronLeft,
  ball: Baseball,
  backup: DatabaseBackup,
  calendar: CalendarDays,
  call: Megaphone,
  chart: ChartLine,
  check: Check,
  close: X,
  delete: Trash,
  down: ChevronDown,
  edit: Pencil,
  file: FileText,
  flag: Flag,
  forward: ChevronRight,
  help: CircleQuestionMark,
  hidden: EyeOff,
  import: Download,
  info: Info,
  list: ListOrdered,
  minus: Minus,
  more: Ellipsis,
  play: Play,
  print: Printer,
  reference: BookOpen,
  restore: ArchiveRestore,
  run: Footprints,
  scouting: Binoculars,
  settings: Settings,
  share: Share,
  sliders: SlidersHorizontal,
  star: Star,
  swap: ArrowLeftRight,
  table: Table,
  teams: Users,
  trophy: Trophy,
  undo: Undo2,
  up: ChevronUp,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;
