import BookOpen from 'lucide-react-native/icons/book-open';
import Castle from 'lucide-react-native/icons/castle';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Gem from 'lucide-react-native/icons/gem';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Leaf from 'lucide-react-native/icons/leaf';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Rocket from 'lucide-react-native/icons/rocket';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shapes from 'lucide-react-native/icons/shapes';
import Shield from 'lucide-react-native/icons/shield';
import Ship from 'lucide-react-native/icons/ship';
import Skull from 'lucide-react-native/icons/skull';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sword from 'lucide-react-native/icons/sword';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

/** The icons that a type can have, by the name that is stored. */
export const TYPE_ICONS = new Map([
  ['user', User],
  ['map-pin', MapPin],
  ['gem', Gem],
  ['scroll-text', ScrollText],
  ['flag', Flag],
  ['users', Users],
  ['crown', Crown],
  ['castle', Castle],
  ['ship', Ship],
  ['sword', Sword],
  ['shield', Shield],
  ['sparkles', Sparkles],
  ['flame', Flame],
  ['paw-print', PawPrint],
  ['leaf', Leaf],
  ['mountain', Mountain],
  ['globe', Globe],
  ['rocket', Rocket],
  ['landmark', Landmark],
  ['languages', Languages],
  ['book-open', BookOpen],
  ['key-round', KeyRound],
  ['skull', Skull],
  ['shapes', Shapes],
]);

/** Returns the Lucide component of an entity type. */
export function getTypeIcon(type) {
  return TYPE_ICONS.get(type.icon) ?? Shapes;
}
