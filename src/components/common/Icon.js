import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import Palette from 'lucide-react-native/icons/palette';
import Settings2 from 'lucide-react-native/icons/settings-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useTheme } from '../../theme/ThemeContext';
import { ICON_STROKE_WIDTH } from '../../theme/tokens';

const ICONS = {
  ban: Ban,
  bell: Bell,
  bellOff: BellOff,
  bookOpen: BookOpen,
  calendar: Calendar,
  calendarDays: CalendarDays,
  calendarPlus: CalendarPlus,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  circleAlert: CircleAlert,
  circleCheck: CircleCheck,
  clock: Clock,
  coffee: Coffee,
  fileSpreadsheet: FileSpreadsheet,
  fileX: FileX,
  graduationCap: GraduationCap,
  info: Info,
  mail: Mail,
  palette: Palette,
  settings: Settings2,
  shieldCheck: ShieldCheck,
  trash: Trash2,
  triangleAlert: TriangleAlert,
  type: Type,
  user: UserRound,
  x: X,
};

/** `color` is the name of a color token. */
export function Icon({ name, size = 21, color = 'textSecondary' }) {
  const { colors } = useTheme();
  const LucideIcon = ICONS[name];
  return <LucideIcon size={size} color={colors[color]} strokeWidth={ICON_STROKE_WIDTH} />;
}
