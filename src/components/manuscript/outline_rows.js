import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquare from 'lucide-react-native/icons/message-square';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';

import {i18n} from '../../locales';
import {SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {formatCount, formatNumber, joinDetails} from '../formatting';
import {Icon} from '../icon';
import {navigateTo} from '../navigation';
import {SceneWarningBadge} from '../warnings/warning_badges';
import {ChapterSegment} from './chapter_segment';
import {formatNodeLabel} from './node_labels';
import {NodeRow} from './node_row';
import {StatusMenu} from './status_menu';

function DisclosureIcon({isCollapsed}) {
  return (
    <Icon
      icon={isCollapsed ? ChevronRight : ChevronDown}
      size={SIZES.iconMedium}
      color="textSecondary"
    />
  );
}

/** The heading of an act. A tap collapses or expands it. */
export const ActRow = observer(function ActRow({
  node,
  rowIndex,
  isCollapsed,
  onToggle,
}) {
  return (
    <NodeRow
      node={node}
      rowIndex={rowIndex}
      title={formatNodeLabel(node)}
      titleVariant="sectionLabel"
      titleLineCount={1}
      color="textSecondary"
      trailing={
        <>
          <AppText variant="small" color="textSecondary">
            {formatCount('words', node.wordCount)}
          </AppText>
          <DisclosureIcon isCollapsed={isCollapsed} />
        </>
      }
      feedback="opacity"
      aria-expanded={!isCollapsed}
      onPress={() => onToggle(node.id)}
      style={styles.act}
    />
  );
});

/** The top of a chapter's card. A tap collapses or expands it. */
export const ChapterRow = observer(function ChapterRow({
  node,
  rowIndex,
  isCollapsed,
  onToggle,
}) {
  return (
    <ChapterSegment chapter={node} isFirst isLast={isCollapsed}>
      <NodeRow
        node={node}
        rowIndex={rowIndex}
        title={formatNodeLabel(node)}
        titleVariant="cardTitle"
        subtitle={joinDetails(
          formatCount('scenes', node.scenes.length),
          formatCount('words', node.wordCount),
        )}
        accessory={
          <>
            {!node.isUnsorted && <StatusMenu chapter={node} />}
            {/* Repeats the row's own action, so it is not a second control. */}
            <Touchable
              aria-hidden
              accessible={false}
              focusable={false}
              onPress={() => onToggle(node.id)}
              style={styles.disclosure}>
              <DisclosureIcon isCollapsed={isCollapsed} />
            </Touchable>
          </>
        }
        feedback="opacity"
        aria-expanded={!isCollapsed}
        onPress={() => onToggle(node.id)}
        style={styles.chapter}
      />
    </ChapterSegment>
  );
});

/** A scene in its chapter's card. A tap opens it for reading. */
export const SceneRow = observer(function SceneRow({node, parent, rowIndex}) {
  const hasComments = node.openCommentCount > 0;
  const details = [
    formatCount('words', node.wordCount),
    hasComments &&
      i18n.t('manuscript.comments', {count: node.openCommentCount}),
  ];
  const wordCount = (
    <AppText aria-hidden variant="caption" color="textSecondary">
      {formatNumber(node.wordCount)}
    </AppText>
  );
  return (
    <ChapterSegment chapter={parent}>
      <NodeRow
        node={node}
        rowIndex={rowIndex}
        title={node.title}
        accessibilityLabel={[node.title, ...details].filter(Boolean).join(', ')}
        trailing={
          <>
            {hasComments && (
              <Icon
                icon={MessageSquare}
                size={SIZES.iconSmall}
                color="textSecondary"
              />
            )}
            {!node.warning && wordCount}
          </>
        }
        accessory={
          node.warning && (
            <>
              <SceneWarningBadge scene={node} />
              {wordCount}
            </>
          )
        }
        feedback="opacity"
        onPress={() => navigateTo('Editor', {sceneId: node.id})}
      />
    </ChapterSegment>
  );
});

const styles = StyleSheet.create({
  act: {minHeight: SIZES.touchTarget, paddingLeft: SPACING.xs, gap: SPACING.xs},
  chapter: {paddingRight: SPACING.xs},
  disclosure: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
});
