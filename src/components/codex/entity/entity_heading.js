import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, RADII, SIZES, SPACING} from '../../../theme';
import {AppText} from '../../app_text';
import {Touchable} from '../../controls/touchable';
import {Banner} from '../../feedback/banner';
import {joinDetails} from '../../formatting';
import {Icon} from '../../icon';
import {useStore} from '../../store_context';
import {EntityAvatar} from '../entity_avatar';
import {formatAppearanceCount} from '../world_labels';

const AVATAR_SIZE = 72;
const BADGE_SIZE = 24;
const LONG_NAME_LENGTH = 16;

/** An entity's image, name, type, reach and aliases. `image` is from useEntityImage. */
export const EntityHeading = observer(function EntityHeading({entity, image}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {project, services} = useStore();
  const appearances = project.world.mentions.listAppearances(entity.id);
  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <Touchable
          accessibilityLabel={t(
            entity.imagePath ? 'world.image.label' : 'world.image.add',
            {name: entity.name},
          )}
          onPress={image.open}>
          <EntityAvatar entity={entity} size={AVATAR_SIZE} />
          {!entity.imagePath && (
            <View style={styles.badge}>
              <Icon icon={Camera} size={13} color="textSecondary" />
            </View>
          )}
        </Touchable>
        <View style={styles.texts}>
          <AppText
            role="heading"
            numberOfLines={4}
            variant={
              entity.name.length > LONG_NAME_LENGTH ? 'title' : 'screenTitle'
            }>
            {entity.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(
              project.world.getType(entity).name,
              appearances.length > 0 && formatAppearanceCount(appearances),
            )}
          </AppText>
          {entity.aliases.length > 0 && (
            <AppText variant="caption" color="textSecondary" numberOfLines={3}>
              {t('world.codex.alias', {alias: entity.aliases.join(', ')})}
            </AppText>
          )}
        </View>
      </View>
      {image.isDenied && (
        <Banner
          icon={ImageOff}
          title={t('world.image.denied')}
          action={{
            label: t('world.image.openSettings'),
            onPress: () => services.systemActions.openSettings(),
          }}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  container: {gap: SPACING.md, paddingBottom: SPACING.sm},
  heading: {
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  texts: {flex: 1},
  badge: {
    position: 'absolute',
    right: -SPACING.xxs,
    bottom: -SPACING.xxs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
