import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import Crop from 'lucide-react-native/icons/crop';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import Expand from 'lucide-react-native/icons/expand';
import Eye from 'lucide-react-native/icons/eye';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Hand from 'lucide-react-native/icons/hand';
import Image from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Info from 'lucide-react-native/icons/info';
import LibraryBig from 'lucide-react-native/icons/library-big';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Menu from 'lucide-react-native/icons/menu';
import Minus from 'lucide-react-native/icons/minus';
import Package from 'lucide-react-native/icons/package';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Pipette from 'lucide-react-native/icons/pipette';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import Printer from 'lucide-react-native/icons/printer';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import Replace from 'lucide-react-native/icons/replace';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Scan from 'lucide-react-native/icons/scan';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo, type ReactNode } from 'react';
import { useTheme } from './theme';

const ICONS = {
  add: Plus,
  adjust: Crop,
  back: ArrowLeft,
  backup: Archive,
  blank: FilePlus,
  boards: Grid2x2,
  build: ListChecks,
  chart: List,
  check: Check,
  close: X,
  colors: Palette,
  compare: Eye,
  delete: Trash,
  down: ChevronDown,
  duplicate: Copy,
  edit: Pencil,
  eraser: Eraser,
  export: FileOutput,
  eyedropper: Pipette,
  file: FileText,
  fill: PaintBucket,
  fillFrame: Expand,
  fit: Scan,
  grid: Grid3x3,
  image: Image,
  import: FileInput,
  info: Info,
  library: LibraryBig,
  minus: Minus,
  mirror: ArrowLeftRight,
  more: Ellipsis,
  move: Hand,
  next: ChevronRight,
  options: Settings,
  outline: SquareDashed,
  picture: ImagePlus,
  previous: ChevronLeft,
  print: Printer,
  redo: Redo2,
  replace: Replace,
  reset: RefreshCcw,
  restore: ArchiveRestore,
  rotate: RotateCw,
  ruler: Ruler,
  save: Bookmark,
  search: Search,
  settings: Menu,
  share: Share,
  shopping: ShoppingBasket,
  stock: Package,
  tap: Pointer,
  undo: Undo2,
  up: ChevronUp,
  warning: TriangleAlert,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

export const Icon = memo(function Icon({ name, color, size = 22 }: IconProps): ReactNode {
  const theme = useTheme();
  const Drawing = ICONS[name];
  return <Drawing aria-hidden color={color ?? theme.text} size={size} strokeWidth={1.9} />;
});
