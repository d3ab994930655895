// Imported one by one: Metro would otherwise bundle all of Lucide.
import Archive from 'lucide-react-native/icons/archive';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bed from 'lucide-react-native/icons/bed';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building2 from 'lucide-react-native/icons/building-2';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import Hammer from 'lucide-react-native/icons/hammer';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ship from 'lucide-react-native/icons/ship';
import Signature from 'lucide-react-native/icons/signature';
import SquareSlash from 'lucide-react-native/icons/square-slash';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Upload from 'lucide-react-native/icons/upload';
import Usb from 'lucide-react-native/icons/usb';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
    archive: Archive,
    'arrow-left': ArrowLeft,
    'arrow-left-right': ArrowLeftRight,
    'arrow-right': ArrowRight,
    bed: Bed,
    bell: Bell,
    'book-open': BookOpen,
    'building-2': Building2,
    calendar: Calendar,
    'calendar-days': CalendarDays,
    check: Check,
    'check-check': CheckCheck,
    'chevron-down': ChevronDown,
    'chevron-right': ChevronRight,
    circle: Circle,
    'circle-alert': CircleAlert,
    'circle-check': CircleCheck,
    'circle-dashed': CircleDashed,
    'circle-question-mark': CircleQuestionMark,
    'circle-x': CircleX,
    'clipboard-check': ClipboardCheck,
    clock: Clock,
    'cloud-download': CloudDownload,
    copy: Copy,
    download: Download,
    ellipsis: Ellipsis,
    eye: Eye,
    'eye-off': EyeOff,
    'file-spreadsheet': FileSpreadsheet,
    'file-text': FileText,
    folder: Folder,
    gauge: Gauge,
    globe: Globe,
    hammer: Hammer,
    house: House,
    'id-card': IdCard,
    info: Info,
    'key-round': KeyRound,
    languages: Languages,
    'log-out': LogOut,
    mail: Mail,
    'message-square': MessageSquare,
    moon: Moon,
    pencil: Pencil,
    plus: Plus,
    'refresh-cw': RefreshCw,
    scale: Scale,
    search: Search,
    settings: Settings,
    share: Share,
    'shield-alert': ShieldAlert,
    'shield-check': ShieldCheck,
    ship: Ship,
    signature: Signature,
    'square-slash': SquareSlash,
    sunrise: Sunrise,
    timer: Timer,
    'trash-2': Trash2,
    'triangle-alert': TriangleAlert,
    truck: Truck,
    upload: Upload,
    usb: Usb,
    user: User,
    'user-plus': UserPlus,
    users: Users,
    'wifi-off': WifiOff,
    wrench: Wrench,
    x: X,
};
