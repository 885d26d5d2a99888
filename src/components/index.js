// The shared kit. Each export's contract is in its own file.
export {AppText} from './app_text';
export {Avatar, getInitials, getSwatchForKey} from './cells/avatar';
export {Card, CardSegment, Divider} from './cells/card';
export {Dot} from './cells/dot';
export {Row} from './cells/row';
export {SectionLabel} from './cells/section_label';
export {SwitchRow} from './cells/switch_row';
export {Button} from './controls/button';
export {Chip, ChipGroup} from './controls/chip';
export {IconButton} from './controls/icon_button';
export {SegmentedControl} from './controls/segmented_control';
export {Touchable} from './controls/touchable';
export {Banner} from './feedback/banner';
export {EmptyState} from './feedback/empty_state';
export {LoadingState, ProgressBar} from './feedback/progress';
export {
  formatCount,
  formatDay,
  formatNumber,
  formatRelativeTime,
  formatTime,
  joinDetails,
} from './formatting';
export {ChoiceField} from './forms/choice_field';
export {FieldFrame} from './forms/field_frame';
export {FormField} from './forms/form_field';
export {PickerField} from './forms/picker_field';
export {SearchField} from './forms/search_field';
export {Swatch, SwatchPicker} from './forms/swatch_picker';
export {ThemedTextInput} from './forms/themed_text_input';
export {validateName} from './forms/validation';
export {Icon} from './icon';
export {EmptyScreen} from './layout/empty_screen';
export {Header, LargeTitle} from './layout/header';
export {ProjectGate} from './layout/project_gate';
export {Screen} from './layout/screen';
export {
  ScreenBlock,
  ScreenList,
  ScreenScrollView,
} from './layout/screen_content';
export {useContentMargin} from './layout/use_content_margin';
export {BookCover} from './manuscript/book_cover';
export {BookSwitcher} from './manuscript/book_switcher';
export {
  formatNodeLabel,
  formatOrdinal,
  formatSceneLocation,
} from './manuscript/node_labels';
export {useCreateFlows} from './manuscript/use_create_flows';
export {
  getTabName,
  navigateTo,
  navigationRef,
  TAB_ROOT_NAMES,
} from './navigation';
export {DragHandle} from './reorder/drag_handle';
export {ReorderableList} from './reorder/reorderable_list';
export {useMoveActions} from './reorder/use_move_actions';
export {Sheet, SheetButtons} from './sheets/sheet';
export {useSheets} from './sheets/sheet_context';
export {SheetScrollView} from './sheets/sheet_scroll_view';
export {useDiscardGuard} from './sheets/use_discard_guard';
export {useServices, useStore} from './store_context';
export {useDismissHandler} from './use_dismiss_handler';
export {useIsKeyboardVisible} from './use_keyboard_visibility';
export {getErrorMessage, useRunAction} from './use_run_action';
export {SwatchSheet} from './forms/swatch_sheet';
export {useNodeActions} from './manuscript/use_node_actions';
export {SceneWarningBadge} from './warnings/warning_badges';
