import Pilcrow from 'lucide-react-native/icons/pilcrow';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SIZES} from '../../theme';
import {IconButton} from '../controls/icon_button';
import {Icon} from '../icon';
import {useServices} from '../store_context';

/** The toolbar's paragraph style control. A native menu leaves the keyboard up. */
export const StyleMenu = observer(function StyleMenu({session, actions}) {
  const {t} = useTranslation();
  const {Menu} = useServices();
  const title = t('editor.actions.paragraphStyle');
  if (!session.canEdit) {
    return <IconButton icon={Pilcrow} label={title} isDisabled />;
  }

  const {format} = session.buffer;

  return (
    <Menu
      title={title}
      accessibilityLabel={title}
      actions={actions.map(({id, label, isActive}) => ({
        id,
        title: label,
        isSelected: isActive(),
      }))}
      onSelect={actionId => actions.find(({id}) => id === actionId).run()}>
      <View style={styles.target}>
        <Icon
          icon={Pilcrow}
          color={format.blockStyle === 'body' ? 'text' : 'accent'}
        />
      </View>
    </Menu>
  );
});

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
