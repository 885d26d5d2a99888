import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {SPACING, useTheme} from '../../../theme';
import {Card} from '../../cells/card';
import {Row} from '../../cells/row';
import {SectionLabel} from '../../cells/section_label';
import {Button} from '../../controls/button';
import {formatCount, joinDetails} from '../../formatting';
import {formatNodeLabel} from '../../manuscript/node_labels';
import {navigateTo} from '../../navigation';
import {useStore} from '../../store_context';
import {ActionRow} from '../action_row';
import {CappedCard} from '../capped_card';
import {getAnchorOrdinals} from '../world_labels';
import {AppearanceRow} from './appearance_row';
import {MentionStatus} from './mention_status';

const STRIP_HEIGHT = 6;
const STRIP_WIDTH = 100;
const MAX_CELL_GAP = 0.9;

// One cell for each chapter of `book`, filled where the entity appears.
function ChapterStrip({book, appearances}) {
  const {colors} = useTheme();
  const cellWidth = STRIP_WIDTH / book.chapters.length;
  const gap = Math.min(MAX_CELL_GAP, cellWidth / 4);
  const drawCells = chapters =>
    chapters
      .map(({number}) => (number - 1) * cellWidth)
      .map(x => `M${x} 0h${cellWidth - gap}v1H${x}z`)
      .join('');
  const chapters = new Set(appearances.map(({scene}) => scene.chapter));
  return (
    <Svg
      aria-hidden
      width="100%"
      height={STRIP_HEIGHT}
      viewBox={`0 0 ${STRIP_WIDTH} 1`}
      preserveAspectRatio="none"
      style={styles.strip}>
      <Path d={drawCells(book.chapters)} fill={colors.border} />
      <Path d={drawCells([...chapters])} fill={book.color} />
    </Svg>
  );
}

/** Returns `[{book, appearances}]` for the books that have any of `appearances`. */
export function groupByBook(appearances) {
  const books = new Set(appearances.map(({scene}) => scene.book));
  return [...books].map(book => ({
    book,
    appearances: appearances.filter(({scene}) => scene.book === book),
  }));
}

function AppearanceSummary({appearances, onOpenBook}) {
  const {t} = useTranslation();
  const first = appearances[0];
  const last = appearances[appearances.length - 1];
  const formatLocation = (key, {scene}) =>
    joinDetails(
      first !== last && t(`world.appearances.${key}`),
      getAnchorOrdinals(scene).join(', '),
    );
  return (
    <View style={styles.cards}>
      <CappedCard
        items={groupByBook(appearances)}
        renderItem={group => (
          <Row
            key={group.book.id}
            title={formatNodeLabel(group.book)}
            titleLineCount={1}
            subtitle={formatCount('scenes', group.appearances.length)}
            hasChevron
            onPress={() => onOpenBook(group.book.id)}>
            <ChapterStrip {...group} />
          </Row>
        )}
      />
      <Card>
        <AppearanceRow
          appearance={first}
          location={formatLocation('first', first)}
        />
        {first !== last && (
          <AppearanceRow
            appearance={last}
            location={formatLocation('last', last)}
          />
        )}
      </Card>
    </View>
  );
}

/** Where `entity` appears: each book's chapters, and its first and latest scene. */
export const AppearancesSection = observer(function AppearancesSection({
  entity,
  onEditAliases,
}) {
  const {t} = useTranslation();
  const {mentions} = useStore().project.world;
  const hasResults = mentions.isReady && !mentions.hasFailed;
  const appearances = hasResults ? mentions.listAppearances(entity.id) : [];
  const openList = bookId =>
    navigateTo('EntityAppearances', {entityId: entity.id, bookId});
  return (
    <View>
      <SectionLabel
        title={t('world.appearances.title')}
        action={
          appearances.length > 0 && (
            <Button
              variant="plain"
              isCompact
              label={t('world.appearances.showAll')}
              onPress={() => openList()}
            />
          )
        }
      />
      {!hasResults && <MentionStatus />}
      {appearances.length > 0 && (
        <AppearanceSummary appearances={appearances} onOpenBook={openList} />
      )}
      {hasResults && appearances.length === 0 && (
        <Card>
          <ActionRow
            message={t('world.appearances.empty')}
            label={t('world.appearances.addAlias')}
            onPress={onEditAliases}
          />
        </Card>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cards: {gap: SPACING.md},
  strip: {marginTop: 6, marginBottom: SPACING.xxs},
});
