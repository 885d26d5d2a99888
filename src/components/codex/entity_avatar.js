import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';

import {Avatar, getSwatchForKey} from '../cells/avatar';
import {useStore} from '../store_context';
import {getTypeIcon} from './type_icons';

/** Returns the URI of the project's image at `imagePath`, or null until it is known or if it is unreadable. */
export function useImageUri(imagePath) {
  const {images} = useStore().project;
  const [image, setImage] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    if (imagePath) {
      images
        .getImageUri(imagePath)
        .catch(() => null)
        .then(uri => isCurrent && setImage({imagePath, uri}));
    }
    return () => {
      isCurrent = false;
    };
  }, [images, imagePath]);
  return image?.imagePath === imagePath ? image.uri : null;
}

/** Returns the hex colour of an entity, which a rename does not change. */
export function getEntityColor(entity) {
  return getSwatchForKey(entity.id);
}

/** An entity's image, else a character's initials, else the icon of its type. */
export const EntityAvatar = observer(function EntityAvatar({entity, size}) {
  const type = useStore().project.world.getType(entity);
  return (
    <Avatar
      name={entity.name}
      imageUri={useImageUri(entity.imagePath)}
      icon={type.id === 'character' ? undefined : getTypeIcon(type)}
      color={getEntityColor(entity)}
      size={size}
    />
  );
});
