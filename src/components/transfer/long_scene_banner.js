import Scissors from 'lucide-react-native/icons/scissors';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, RADII} from '../../theme';
import {IconButton} from '../controls/icon_button';
import {Banner} from '../feedback/banner';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {useDivideFlow} from './use_divide_flow';

/** Offers to divide the scene of `document` if it is long, until the writer declines. */
export const LongSceneBanner = observer(function LongSceneBanner({
  document: {project, sceneId},
  style,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {transfer} = useStore();
  const runAction = useRunAction();
  const divideScene = useDivideFlow();
  const scene = project.manuscript.getScene(sceneId);
  if (!scene || !transfer.shouldOfferDivision(scene)) {
    return null;
  }
  return (
    <View style={[styles.container, style]}>
      <Banner
        tone="accent"
        icon={Scissors}
        title={t('divide.offerTitle')}
        message={t('divide.offerMessage')}
        action={{
          label: t('divide.offerAction'),
          onPress: () => runAction(() => divideScene(sceneId)),
        }}
        style={styles.banner}
      />
      <IconButton
        icon={X}
        color="accent"
        label={t('divide.decline')}
        onPress={() => transfer.declineDivision(sceneId)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.accentBackground,
  },
  banner: {flex: 1, paddingRight: 0},
}));
