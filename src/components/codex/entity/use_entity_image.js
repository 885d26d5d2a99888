import ImagePlus from 'lucide-react-native/icons/image-plus';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';

import {RADII} from '../../../theme';
import {Button} from '../../controls/button';
import {Sheet, SheetButtons} from '../../sheets/sheet';
import {useSheets} from '../../sheets/sheet_context';
import {useStore} from '../../store_context';
import {useRunAction} from '../../use_run_action';
import {useImageUri} from '../entity_avatar';

function ImageSheet({entity, close}) {
  const {t} = useTranslation();
  const uri = useImageUri(entity.imagePath);
  return (
    <Sheet
      title={entity.name}
      footer={
        <SheetButtons>
          <Button
            variant="destructive"
            label={t('world.image.remove')}
            onPress={() => close('remove')}
          />
          <Button
            variant="secondary"
            label={t('world.image.replace')}
            onPress={() => close('pick')}
          />
        </SheetButtons>
      }>
      <Image
        alt={t('world.image.label', {name: entity.name})}
        source={uri ? {uri} : undefined}
        resizeMode="contain"
        style={styles.image}
      />
    </Sheet>
  );
}

/**
 * Returns `{isDenied, menuActions, open}` for the image of `entity`. `open`
 * shows the image, or picks one if there is none.
 */
export function useEntityImage(entity) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const sheets = useSheets();
  const runAction = useRunAction();
  const [isDenied, setIsDenied] = useState(false);

  async function pick() {
    setIsDenied((await world.pickImage(entity.id)) === 'denied');
  }

  async function remove() {
    const isConfirmed = await sheets.confirm({
      title: t('world.image.removeTitle'),
      message: t('world.image.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      world.setImage(entity.id, null);
    }
  }

  async function open() {
    const choice = entity.imagePath
      ? await sheets.open(ImageSheet, {entity})
      : 'pick';
    if (choice) {
      await runAction(choice === 'pick' ? pick : remove);
    }
  }

  const menuActions = [
    {
      label: t(entity.imagePath ? 'world.image.replace' : 'world.image.add'),
      icon: ImagePlus,
      onPress: pick,
    },
    entity.imagePath && {
      label: t('world.image.remove'),
      icon: ImageOff,
      onPress: remove,
    },
  ];
  return {isDenied, menuActions, open};
}

const styles = StyleSheet.create({
  image: {width: '100%', height: 340, borderRadius: RADII.card},
});
