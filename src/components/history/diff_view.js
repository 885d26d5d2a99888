import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useImperativeHandle, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, RADII, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {useContentMargin} from '../layout/use_content_margin';
import {useStore} from '../store_context';
import {useManuscriptStyles} from '../text/manuscript_styles';
import {DiffParagraph} from './diff_paragraph';
import {createDiffRows} from './diff_rows';

const FIXED_SCROLL_POSITION = {disabled: true};

/**
 * The `paragraphs` of a diff, with unchanged ones folded. `ref.showChange(step)`
 * scrolls to the next (1) or previous (-1) changed paragraph and marks it.
 */
export const DiffView = observer(function DiffView({ref, paragraphs}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const manuscriptStyles = useManuscriptStyles(
    useStore().settings.pageFontSize,
  );
  const margin = useContentMargin(SIZES.textColumn, SPACING.page);
  const listRef = useRef(null);
  const [expandedKeys, setExpandedKeys] = useState([]);
  const [currentKey, setCurrentKey] = useState(null);
  const rows = useMemo(
    () => createDiffRows(paragraphs, expandedKeys),
    [paragraphs, expandedKeys],
  );

  useImperativeHandle(ref, () => ({
    showChange(step) {
      const changedRows = rows.filter(row => row.paragraph?.isChanged);
      const index = changedRows.findIndex(row => row.key === currentKey);
      const nextIndex = index === -1 && step < 0 ? -1 : index + step;
      const row =
        changedRows[(nextIndex + changedRows.length) % changedRows.length];
      setCurrentKey(row.key);
      listRef.current.scrollToIndex({index: rows.indexOf(row), animated: true});
    },
  }));

  function renderRow({item: {key, paragraph, hiddenCount}}) {
    if (!paragraph) {
      return (
        <Touchable
          aria-expanded={false}
          style={styles.fold}
          onPress={() => setExpandedKeys([...expandedKeys, key])}>
          <AppText variant="caption" color="textSecondary">
            {t('compare.unchangedParagraphs', {count: hiddenCount})}
          </AppText>
        </Touchable>
      );
    }
    return (
      <View>
        {key === currentKey && <View style={styles.currentMarker} />}
        <DiffParagraph
          paragraph={paragraph}
          manuscriptStyles={manuscriptStyles}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => (row.paragraph ? 'paragraph' : 'fold')}
      renderItem={renderRow}
      tabIndex={0}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      contentContainerStyle={{paddingHorizontal: margin}}
    />
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  fold: {
    minHeight: SIZES.touchTarget,
    marginBottom: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  currentMarker: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.lg,
    left: -SPACING.md,
    width: SPACING.xxs,
    backgroundColor: colors.accent,
  },
}));
