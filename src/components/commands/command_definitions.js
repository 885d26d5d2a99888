import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Asterisk from 'lucide-react-native/icons/asterisk';
import Bold from 'lucide-react-native/icons/bold';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import BookPlus from 'lucide-react-native/icons/book-plus';
import BookSearch from 'lucide-react-native/icons/book-search';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Coffee from 'lucide-react-native/icons/coffee';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Download from 'lucide-react-native/icons/download';
import FileOutput from 'lucide-react-native/icons/file-output';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Heading from 'lucide-react-native/icons/heading';
import Info from 'lucide-react-native/icons/info';
import Italic from 'lucide-react-native/icons/italic';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Library from 'lucide-react-native/icons/library';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Moon from 'lucide-react-native/icons/moon';
import Pilcrow from 'lucide-react-native/icons/pilcrow';
import Plus from 'lucide-react-native/icons/plus';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Superscript from 'lucide-react-native/icons/superscript';
import TextQuote from 'lucide-react-native/icons/text-quote';
import TextSearch from 'lucide-react-native/icons/text-search';
import Trash from 'lucide-react-native/icons/trash';
import Underline from 'lucide-react-native/icons/underline';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import Waypoints from 'lucide-react-native/icons/waypoints';

// No shortcut uses Alt, because Ctrl+Alt types characters where it is AltGr.
// None uses punctuation, which many layouts reach only through AltGr.
const primary = key => ({key, modifiers: ['primary']});
const primaryShift = key => ({key, modifiers: ['primary', 'shift']});

const defineCommand = (id, icon, ...shortcuts) => ({id, icon, shortcuts});

/**
 * Every built-in command as `{id, icon, shortcuts}`, by group. Its title is the
 * string `commands.titles.<id>`. `useCommands` gives it a handler.
 */
export const COMMAND_GROUPS = {
  general: [
    defineCommand('openPalette', Search, primary('k')),
    defineCommand('searchAllBooks', BookSearch, primaryShift('f')),
  ],
  project: [
    defineCommand('newScene', FilePlus, primary('e')),
    defineCommand('newChapter', FolderPlus, primaryShift('e')),
    defineCommand('newBook', BookPlus),
    defineCommand('newProject', Plus),
    defineCommand('importProject', Download),
    defineCommand('exportBook', FileOutput),
    defineCommand('exportProject', Share),
    defineCommand('rescan', RefreshCw),
  ],
  writing: [
    defineCommand('undo', Undo2, primary('z')),
    defineCommand('redo', Redo2, primaryShift('z'), primary('y')),
    defineCommand('addComment', MessageSquarePlus, primaryShift('m')),
    defineCommand('addFootnote', Superscript, primaryShift('o')),
    defineCommand('find', TextSearch, primary('f')),
    defineCommand('toggleFocus', Maximize2, primary('d')),
    defineCommand('toggleSplit', Columns2, primaryShift('d')),
    defineCommand('saveVersion', BookmarkPlus, primary('s')),
    defineCommand('showHistory', RotateCcwClock),
    defineCommand('showComments', MessagesSquare),
    defineCommand('showFootnotes', ListOrdered),
    defineCommand('showSceneDetails', Info),
  ],
  formatting: [
    defineCommand('bold', Bold, primary('b')),
    defineCommand('italic', Italic, primary('i')),
    defineCommand('underline', Underline, primary('u')),
    defineCommand('styleBody', Pilcrow, primary('0')),
    defineCommand('styleHeading', Heading, primaryShift('h')),
    defineCommand('styleBlockQuote', TextQuote, primaryShift('b')),
    defineCommand('styleSceneBreak', Asterisk, primaryShift('l')),
  ],
  navigation: [
    defineCommand('showProjects', Library, primary('1')),
    defineCommand('showManuscript', BookOpenText, primary('2')),
    defineCommand('showCodex', UsersRound, primary('3')),
    defineCommand('showPlan', Route, primary('4')),
    defineCommand('showSettings', Settings, primary('5')),
    defineCommand('nextScene', ArrowRight, primary('j')),
    defineCommand('previousScene', ArrowLeft, primaryShift('j')),
    defineCommand('showSmartLists', ListFilter),
    defineCommand('showRelationshipMap', Waypoints),
    defineCommand('showRecentlyDeleted', Trash),
    defineCommand('showShortcuts', Keyboard),
    defineCommand('showExtensions', Puzzle),
  ],
  appearance: [
    defineCommand('useLightTheme', Sun),
    defineCommand('useSepiaTheme', Coffee),
    defineCommand('useDarkTheme', Moon),
    defineCommand('useSystemTheme', SunMoon),
  ],
};

/** The commands of all groups. */
export const COMMANDS = Object.values(COMMAND_GROUPS).flat();
