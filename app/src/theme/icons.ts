import Activity from 'lucide-react-native/icons/activity';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Archive from 'lucide-react-native/icons/archive';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Baby from 'lucide-react-native/icons/baby';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Blend from 'lucide-react-native/icons/blend';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Delete from 'lucide-react-native/icons/delete';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Files from 'lucide-react-native/icons/files';
import Gauge from 'lucide-react-native/icons/gauge';
import Gavel from 'lucide-react-native/icons/gavel';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import GlassWater from 'lucide-react-native/icons/glass-water';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hand from 'lucide-react-native/icons/hand';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hospital from 'lucide-react-native/icons/hospital';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import OctagonPause from 'lucide-react-native/icons/octagon-pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Siren from 'lucide-react-native/icons/siren';
import Smile from 'lucide-react-native/icons/smile';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Table from 'lucide-react-native/icons/table';
import TestTube from 'lucide-react-native/icons/test-tube';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Waves from 'lucide-react-native/icons/waves';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

/** One icon for each meaning. They are imported one by one because Metro bundles all of an index. */
export const icons = {
  back: ChevronLeft,
  forward: ChevronRight,
  expand: ChevronDown,
  close: X,
  add: Plus,
  subtract: Minus,
  menu: EllipsisVertical,
  ticked: Check,
  labours: HeartPulse,
  history: Archive,
  settings: Settings,
  help: CircleQuestionMark,
  practice: GraduationCap,
  moveClock: FastForward,
  warning: TriangleAlert,
  urgent: Siren,
  notice: Info,
  time: Clock,
  date: Calendar,
  round: Stethoscope,
  exam: ClipboardList,
  birth: Baby,
  refer: Ambulance,
  chart: ChartLine,
  table: Table,
  overview: Maximize,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
  edit: Pencil,
  delete: Trash2,
  share: Share2,
  print: Printer,
  papers: Files,
  audit: ScrollText,
  closeCase: Lock,
  report: ChartColumn,
  members: Users,
  reminder: Bell,
  silent: BellOff,
  offDuty: BellOff,
  handover: Handshake,
  signOut: LogOut,
  switcher: ArrowLeftRight,
  midwife: UserRound,
  addColleague: UserPlus,
  workplace: Hospital,
  pin: KeyRound,
  erase: Delete,
  search: Search,
  filter: ListFilter,
  sync: RefreshCw,
  synced: CloudCheck,
  pending: CloudUpload,
  offline: CloudOff,
  conflict: GitCompareArrows,
  denied: Ban,
  stop: OctagonPause,
  fhr: Heart,
  contraction: AudioWaveform,
  pulse: Activity,
  bp: Gauge,
  temp: Thermometer,
  dilation: CircleDot,
  descent: ArrowDownToLine,
  liquor: Waves,
  moulding: Blend,
  urine: TestTube,
  uterus: Hand,
  bladder: GlassWater,
  blood_loss: Droplets,
  breathing: Wind,
  reflex: Gavel,
  sign: Zap,
  baby_check: Smile,
  baby_breathing: Wind,
  baby_temp: Thermometer,
  oxytocin: Droplet,
  drug: Pill,
  note: NotebookPen,
};

export type IconName = keyof typeof icons;
