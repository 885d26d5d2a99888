import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import {PAGE_FONT_SIZE_RANGE} from '../../stores/SettingsStore';
import {createThemedStyles, RADII, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {IconButton} from '../controls/icon_button';
import {Sheet} from '../sheets/sheet';
import {useStore} from '../store_context';
import {useManuscriptStyles} from '../text/manuscript_styles';

// Fixed, so that the sheet does not move as the sample grows.
const PAGE_HEIGHT = 168;

/** Changes the page's text size, over a sample set as the editor sets it. */
export const TextSizeSheet = observer(function TextSizeSheetView() {
  const {t} = useTranslation();
  const {settings} = useStore();
  const styles = useStyles();
  const size = settings.pageFontSize;
  const {getRunStyle} = useManuscriptStyles(size);

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('settings.textSize.smaller')}
        isDisabled={size <= PAGE_FONT_SIZE_RANGE.min}
        onPress={() => settings.update({pageFontSize: size - 1})}
        style={styles.step}
      />
      <AppText variant="bodyStrong" aria-live="polite">
        {t('settings.textSize.value', {size})}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('settings.textSize.larger')}
        isDisabled={size >= PAGE_FONT_SIZE_RANGE.max}
        onPress={() => settings.update({pageFontSize: size + 1})}
        style={styles.step}
      />
    </View>
  );
  return (
    <Sheet title={t('settings.textSize.title')} footer={stepper}>
      <View style={styles.page}>
        <Text style={getRunStyle('body', [])}>
          {t('settings.textSize.sample')}
        </Text>
      </View>
    </Sheet>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  page: {
    height: PAGE_HEIGHT,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  stepper: {
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
    flexDirection: 'row',
    alignItems: 'center',
  },
  step: {flex: 1},
}));
