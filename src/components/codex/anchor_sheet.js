import {FlashList} from '@shopify/flash-list';
import BookPlus from 'lucide-react-native/icons/book-plus';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {foldAccents} from '../../stores/world/EntitySearch';
import {SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Chip} from '../controls/chip';
import {EmptyState} from '../feedback/empty_state';
import {SearchField} from '../forms/search_field';
import {useIsShortWindow} from '../layout/use_is_short_window';
import {formatNodeLabel} from '../manuscript/node_labels';
import {useCreateFlows} from '../manuscript/use_create_flows';
import {Sheet} from '../sheets/sheet';
import {SheetScrollView} from '../sheets/sheet_scroll_view';
import {useStore} from '../store_context';
import {useIsKeyboardVisible} from '../use_keyboard_visibility';
import {AnchorRow} from './anchor_row';
import {ChipBar} from './chip_bar';
import {getAnchorOrdinals} from './world_labels';

const LIST_HEIGHT = 520;
const DRAW_DISTANCE = 100;
const CONTEXT_ROW_COUNT = 3;

function listBookRows(anchors, bookId, expandedIds) {
  return anchors.filter(
    ({kind, book, chapter}) =>
      book.id === bookId &&
      (kind !== 'scene' || expandedIds.includes(chapter.id)),
  );
}

// An act or a chapter is also found by its ordinals, as in "book 1 chapter 4".
function searchAnchors(anchors, query) {
  const foldedQuery = foldAccents(query.trim());
  return anchors.filter(anchor => {
    const ordinals = anchor.kind === 'scene' ? [] : getAnchorOrdinals(anchor);
    const text = [...ordinals, formatNodeLabel(anchor)].join(' ');
    return foldAccents(text).includes(foldedQuery);
  });
}

function NoBookSheet({title}) {
  const {t} = useTranslation();
  const {createBook} = useCreateFlows();
  return (
    <Sheet title={title}>
      <EmptyState
        isInline
        icon={BookPlus}
        title={t('gate.noBook.title')}
        message={t('world.anchors.empty')}
        action={{
          label: t('gate.noBook.action'),
          onPress: () => createBook({shouldOpen: false}),
        }}
      />
    </Sheet>
  );
}

/**
 * Picks an act, chapter or scene of any book, and marks those where `entity`
 * changes. Closes with its id. `renderFooter(close)` renders further choices.
 */
export const AnchorSheet = observer(function AnchorSheet({
  title,
  entity,
  selectedId,
  renderFooter,
  close,
}) {
  const {t} = useTranslation();
  const {world, manuscript, currentBook} = useStore().project;
  const selectedAnchor = world.timeline.getAnchor(selectedId);
  const [chosenBookId, setBookId] = useState(selectedAnchor?.book.id);
  const bookId = chosenBookId ?? currentBook?.id;
  const [expandedIds, setExpandedIds] = useState([selectedAnchor?.chapter?.id]);
  const [query, setQuery] = useState('');
  const contextRowCount = useIsShortWindow() ? 0 : CONTEXT_ROW_COUNT;
  // Above the keyboard, the footer yields its space to the matches.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSearching = query.trim() !== '';
  const {anchors} = world.timeline;
  const rows = isSearching
    ? searchAnchors(anchors, query)
    : listBookRows(anchors, bookId, expandedIds);
  const changedIds = entity.changes.map(change => change.anchorId);

  function renderRow({item: anchor}) {
    const isExpanded = expandedIds.includes(anchor.id);
    const toggle = () =>
      setExpandedIds(
        isExpanded
          ? expandedIds.filter(id => id !== anchor.id)
          : [...expandedIds, anchor.id],
      );
    return (
      <AnchorRow
        anchor={anchor}
        isSearchResult={isSearching}
        isSelected={anchor.id === selectedId}
        hasChange={changedIds.includes(anchor.id)}
        isExpanded={isExpanded}
        onToggle={toggle}
        onPress={() => close(anchor.id)}
      />
    );
  }

  if (anchors.length === 0) {
    return <NoBookSheet title={title} />;
  }
  return (
    <Sheet
      title={title}
      subtitle={entity.name}
      footer={!isKeyboardVisible && renderFooter?.(close)}
      isFlush
      isScrollable={false}>
      <View style={styles.content}>
        <View style={styles.controls}>
          <SearchField
            placeholder={t('world.anchors.search')}
            value={query}
            onChangeText={setQuery}
          />
          {!isSearching && manuscript.books.length > 1 && (
            <ChipBar>
              {manuscript.books.map(book => (
                <Chip
                  key={book.id}
                  label={formatNodeLabel(book)}
                  isSelected={book.id === bookId}
                  onPress={() => setBookId(book.id)}
                />
              ))}
            </ChipBar>
          )}
        </View>
        <FlashList
          key={`${bookId}:${query}`}
          data={rows}
          keyExtractor={anchor => anchor.id}
          renderItem={renderRow}
          renderScrollComponent={SheetScrollView}
          drawDistance={DRAW_DISTANCE}
          initialScrollIndex={getInitialIndex(
            rows,
            selectedId,
            contextRowCount,
          )}
          ListEmptyComponent={
            <AppText color="textSecondary" style={styles.empty}>
              {t('common.noMatches')}
            </AppText>
          }
        />
      </View>
    </Sheet>
  );
});

// Leaves `contextRowCount` rows above the selected one, so that its chapter is in view.
function getInitialIndex(rows, selectedId, contextRowCount) {
  const index =
    rows.findIndex(anchor => anchor.id === selectedId) - contextRowCount;
  return index > 0 ? index : undefined;
}

const styles = StyleSheet.create({
  content: {height: LIST_HEIGHT, flexShrink: 1},
  controls: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    gap: SPACING.xs,
  },
  empty: {padding: SPACING.xl, textAlign: 'center'},
});
