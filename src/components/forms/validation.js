import {getNameErrorCode} from '../../domain/names';
import {i18n} from '../../locales';

/** Returns the message for an invalid name or title, or null. */
export function validateName(name) {
  const errorCode = getNameErrorCode(name);
  return errorCode && i18n.t(`errors.${errorCode}`);
}
