import {observer} from 'mobx-react';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getPageRange} from '../../editor/text_search';
import {SIZES, SPACING} from '../../theme';
import {CardSegment} from '../cells/card';
import {Row} from '../cells/row';
import {SectionLabel} from '../cells/section_label';
import {Touchable} from '../controls/touchable';
import {formatCount, formatNumber, joinDetails} from '../formatting';
import {ScreenList} from '../layout/screen_content';
import {formatSceneLocation} from '../manuscript/node_labels';
import {navigateTo} from '../navigation';
import {useStore} from '../store_context';
import {AnnotationExcerpt} from '../text/annotation_excerpt';
import {MatchExcerpt} from '../text/match_excerpt';
import {createSearchRows} from './search_rows';

function openMatch(sceneId, match) {
  navigateTo('Editor', {sceneId, selection: getPageRange(match)});
}

const SceneRow = observer(function SceneRow({sceneId, matches}) {
  const scene = useStore().project.manuscript.getScene(sceneId);
  return scene ? (
    <Row
      title={scene.title}
      titleVariant="bodyStrong"
      subtitle={formatSceneLocation(scene)}
      value={formatNumber(matches.length)}
      onPress={() => openMatch(sceneId, matches[0])}
    />
  ) : null;
});

function MatchRow({sceneId, text, match}) {
  return (
    <Touchable
      feedback="fill"
      style={styles.excerpt}
      onPress={() => openMatch(sceneId, match)}>
      {match.annotation ? (
        <AnnotationExcerpt match={match} />
      ) : (
        <MatchExcerpt text={text} match={match} />
      )}
    </Touchable>
  );
}

/** The `results` of a text search over scenes, as one card of excerpts a scene. */
export function SearchResults({results}) {
  const {t} = useTranslation();
  const [expandedIds, setExpandedIds] = useState([]);
  const rows = useMemo(
    () => createSearchRows(results, expandedIds),
    [results, expandedIds],
  );
  const matchCount = results.reduce(
    (total, {matches}) => total + matches.length,
    0,
  );

  function renderRow({item: row}) {
    const {type, sceneId, isLast} = row;
    return (
      <CardSegment
        isFirst={type === 'scene'}
        isLast={isLast}
        style={isLast && styles.lastSegment}>
        {type === 'scene' && (
          <SceneRow sceneId={sceneId} matches={row.matches} />
        )}
        {type === 'match' && (
          <MatchRow sceneId={sceneId} text={row.text} match={row.match} />
        )}
        {type === 'more' && (
          <Row
            title={t('search.showMore', {count: row.hiddenCount})}
            titleVariant="bodyMedium"
            color="accent"
            onPress={() => setExpandedIds([...expandedIds, sceneId])}
          />
        )}
      </CardSegment>
    );
  }

  const summary = joinDetails(
    t('search.matches', {count: matchCount}),
    formatCount('scenes', results.length),
  );
  return (
    <ScreenList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<SectionLabel title={summary} />}
    />
  );
}

const styles = StyleSheet.create({
  excerpt: {
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    justifyContent: 'center',
  },
  lastSegment: {marginBottom: SPACING.md},
});
