import {launchImageLibrary} from 'react-native-image-picker';
import {decodeBase64} from '../utils/encoding';

// 'compatible' makes iOS convert HEIC, which Android cannot always display.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
  includeBase64: true,
};

const getExtension = mimeType =>
  mimeType?.match(/^image\/(png|gif|webp|heic)$/)?.[1] ?? 'jpg';

/**
 * `pickPhoto()` resolves to `{status: 'picked', bytes, extension}`,
 * `{status: 'cancelled'}` or `{status: 'denied'}`, and rejects on any other failure.
 */
export const photoPicker = {
  async pickPhoto() {
    const {didCancel, errorCode, errorMessage, assets} =
      await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode === 'permission') {
      return {status: 'denied'};
    }
    const asset = assets?.[0];
    if (!asset?.base64) {
      throw new Error(
        `The photo picker returned no image: errorCode=${errorCode}, errorMessage=${errorMessage}`,
      );
    }
    return {
      status: 'picked',
      bytes: decodeBase64(asset.base64),
      extension: getExtension(asset.type),
    };
  },
};
