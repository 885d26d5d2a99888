import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SIZES, SPACING} from '../../theme';
import {Row} from '../cells/row';
import {Chip} from '../controls/chip';
import {IconButton} from '../controls/icon_button';
import {joinDetails} from '../formatting';
import {Icon} from '../icon';
import {formatNodeLabel} from '../manuscript/node_labels';
import {getAnchorOrdinals} from './world_labels';

const TITLE_VARIANTS = {act: 'cardTitle', chapter: 'bodyMedium', scene: 'body'};

/** One choice of the anchor picker. A chapter also has a button for its scenes. */
export function AnchorRow({
  anchor,
  isSearchResult,
  isSelected,
  hasChange,
  isExpanded,
  onToggle,
  onPress,
}) {
  const {t} = useTranslation();
  const label = formatNodeLabel(anchor);
  const canExpand =
    !isSearchResult && anchor.kind === 'chapter' && anchor.scenes.length > 0;
  const toggleKey = isExpanded ? 'hideScenes' : 'showScenes';
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      title={label}
      titleVariant={TITLE_VARIANTS[anchor.kind]}
      subtitle={isSearchResult && joinDetails(...getAnchorOrdinals(anchor))}
      color={isSelected ? 'accent' : 'text'}
      style={!isSearchResult && styles[anchor.kind]}
      trailing={
        <>
          {hasChange && (
            <Chip isSmall tone="accent" label={t('world.anchors.hasChange')} />
          )}
          {isSelected && <Icon icon={Check} color="accent" />}
        </>
      }
      accessory={
        canExpand && (
          <IconButton
            icon={isExpanded ? ChevronDown : ChevronRight}
            size={SIZES.iconMedium}
            color="textSecondary"
            label={t(`world.anchors.${toggleKey}`, {label})}
            style={styles.toggle}
            onPress={onToggle}
          />
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  chapter: {paddingLeft: SPACING.lg + SPACING.md},
  scene: {paddingLeft: SPACING.lg + SPACING.xxl},
  toggle: {marginRight: SPACING.xs},
});
