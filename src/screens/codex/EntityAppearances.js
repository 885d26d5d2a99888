import BookDashed from 'lucide-react-native/icons/book-dashed';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  CardSegment,
  Chip,
  EmptyState,
  formatCount,
  formatNodeLabel,
  Header,
  joinDetails,
  Screen,
  ScreenBlock,
  ScreenList,
  SectionLabel,
  useStore,
} from '../../components';
import {ChipBar} from '../../components/codex/chip_bar';
import {AppearanceRow} from '../../components/codex/entity/appearance_row';
import {groupByBook} from '../../components/codex/entity/appearances_section';
import {EntityGate} from '../../components/codex/entity/entity_gate';
import {MentionStatus} from '../../components/codex/entity/mention_status';
import {useMentionRefresh} from '../../components/codex/use_mention_refresh';
import {formatAppearanceCount} from '../../components/codex/world_labels';

function createRows({book, appearances}) {
  return [
    {kind: 'book', key: book.id, book, count: appearances.length},
    ...appearances.map((appearance, index) => ({
      kind: 'scene',
      key: appearance.scene.id,
      appearance,
      isFirst: index === 0,
      isLast: index === appearances.length - 1,
    })),
  ];
}

function renderRow({item: {kind, book, count, appearance, isFirst, isLast}}) {
  return kind === 'book' ? (
    <SectionLabel
      title={formatNodeLabel(book)}
      detail={formatCount('scenes', count)}
    />
  ) : (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <AppearanceRow
        appearance={appearance}
        location={formatNodeLabel(appearance.scene.chapter)}
      />
    </CardSegment>
  );
}

const AppearanceList = observer(function AppearanceList({
  entity,
  initialBookId,
}) {
  const {t} = useTranslation();
  const {mentions} = useStore().project.world;
  const [bookId, setBookId] = useState(initialBookId);
  useMentionRefresh();
  const appearances = mentions.listAppearances(entity.id);
  const groups = groupByBook(appearances);
  const group = groups.find(({book}) => book.id === bookId);
  const subtitle = joinDetails(entity.name, formatAppearanceCount(appearances));

  return (
    <Screen
      header={
        <Header title={t('world.appearances.title')} subtitle={subtitle} />
      }>
      <ScreenBlock>
        {groups.length > 1 && (
          <ChipBar>
            <Chip
              label={t('world.appearances.allBooks')}
              isSelected={!group}
              onPress={() => setBookId(undefined)}
            />
            {groups.map(({book}) => (
              <Chip
                key={book.id}
                label={book.title}
                isSelected={book.id === bookId}
                onPress={() => setBookId(book.id)}
              />
            ))}
          </ChipBar>
        )}
        {mentions.hasFailed && <MentionStatus />}
      </ScreenBlock>
      <ScreenList
        key={bookId}
        data={(group ? [group] : groups).flatMap(createRows)}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState
            isInline
            icon={BookDashed}
            title={t('world.appearances.emptyTitle')}
            message={t('world.appearances.empty')}
          />
        }
      />
    </Screen>
  );
});

/** Every scene in which the entity `entityId` appears. The param `bookId` shows one book. */
export function EntityAppearances({route}) {
  const {entityId, bookId} = route.params;
  return (
    <EntityGate
      entityId={entityId}
      renderScreen={entity => (
        <AppearanceList entity={entity} initialBookId={bookId} />
      )}
    />
  );
}
