// The parts of the shared kit that screens use. Each contract is in its own file.
export {AppText} from './app_text';
export {Card, CardSegment} from './cells/card';
export {Row} from './cells/row';
export {SectionLabel} from './cells/section_label';
export {Button} from './controls/button';
export {Chip} from './controls/chip';
export {IconButton} from './controls/icon_button';
export {SegmentedControl} from './controls/segmented_control';
export {Banner} from './feedback/banner';
export {EmptyState} from './feedback/empty_state';
export {LoadingState} from './feedback/progress';
export {formatCount, formatDay, joinDetails} from './formatting';
export {ChoiceField} from './forms/choice_field';
export {SearchField} from './forms/search_field';
export {Icon} from './icon';
export {EmptyScreen} from './layout/empty_screen';
export {Header, HeaderButton, LargeTitle} from './layout/header';
export {ProjectGate} from './layout/project_gate';
export {Screen} from './layout/screen';
export {
  ScreenBlock,
  ScreenList,
  ScreenScrollView,
} from './layout/screen_content';
export {BookSwitcher} from './manuscript/book_switcher';
export {formatNodeLabel} from './manuscript/node_labels';
export {useCreateFlows} from './manuscript/use_create_flows';
export {navigateTo, TAB_ROOT_NAMES} from './navigation';
export {DragHandle} from './reorder/drag_handle';
export {ReorderableList} from './reorder/reorderable_list';
export {useSheets} from './sheets/sheet_context';
export {useDiscardGuard} from './sheets/use_discard_guard';
export {useServices, useStore} from './store_context';
export {useRunAction} from './use_run_action';
