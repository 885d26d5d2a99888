import {observer} from 'mobx-react';
import {useCallback} from 'react';

import {Avatar, getSwatchForKey} from '../cells/avatar';
import {useStore} from '../store_context';
import {useAsyncValue} from '../use_async_value';
import {getTypeIcon} from './type_icons';

/** Returns the URI of the project's image at `imagePath`, or null until it is known or if it is unreadable. */
export function useImageUri(imagePath) {
  const {images} = useStore().project;
  const loadImage = useCallback(
    async () => ({
      imagePath,
      uri: imagePath && (await images.getImageUri(imagePath)),
    }),
    [images, imagePath],
  );
  const {value: image} = useAsyncValue(loadImage);
  // A recycled row must not show the previous entity's image.
  return image?.imagePath === imagePath ? image.uri : null;
}

function ImageAvatar({imagePath, ...avatarProps}) {
  return <Avatar {...avatarProps} imageUri={useImageUri(imagePath)} />;
}

/** Returns the hex colour of an entity, which a rename does not change. */
export function getEntityColor(entity) {
  return getSwatchForKey(entity.id);
}

/** An entity's image, else a character's initials, else the icon of its type. */
export const EntityAvatar = observer(function EntityAvatar({entity, size}) {
  const type = useStore().project.world.getType(entity);
  const avatarProps = {
    name: entity.name,
    icon: type.id === 'character' ? undefined : getTypeIcon(type),
    color: getEntityColor(entity),
    size,
  };
  return entity.imagePath ? (
    <ImageAvatar {...avatarProps} imagePath={entity.imagePath} />
  ) : (
    <Avatar {...avatarProps} />
  );
});
