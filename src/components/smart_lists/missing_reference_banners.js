import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme';
import {Banner} from '../feedback/banner';
import {useStore} from '../store_context';

/** Says which `filters` name something deleted, and offers to drop those values. */
export const MissingReferenceBanners = observer(
  function MissingReferenceBanners({filters, onChange}) {
    const {t} = useTranslation();
    const {smartLists} = useStore().project.plan;
    return smartLists.findMissingReferences(filters).map(({key, ids}) => (
      <Banner
        key={key}
        icon={TriangleAlert}
        title={t(`smartLists.missing.${key}`, {count: ids.length})}
        message={t('smartLists.missing.message')}
        action={{
          label: t('common.remove'),
          onPress: () =>
            onChange({[key]: filters[key].filter(id => !ids.includes(id))}),
        }}
        style={styles.banner}
      />
    ));
  },
);

const styles = StyleSheet.create({
  banner: {marginTop: SPACING.sm},
});
