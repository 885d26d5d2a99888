import {AppError} from './app_error';

export const MAX_NAME_LENGTH = 200;

function normalizeName(name) {
  return name.replace(/[\r\n]+/g, ' ').trim();
}

/** Returns 'nameEmpty', 'nameTooLong' or null. Length is in code points. */
export function getNameErrorCode(name) {
  const characterCount = Array.from(normalizeName(name)).length;
  if (characterCount === 0) {
    return 'nameEmpty';
  }
  return characterCount > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}

/** Returns `name` trimmed and on one line, or throws an AppError. */
export function parseName(name) {
  const errorCode = getNameErrorCode(name);
  if (errorCode) {
    throw new AppError(errorCode);
  }
  return normalizeName(name);
}
