import {EXTENSION_LIMITS} from '../../domain/extensions/limits';
import {i18n} from '../../locales';

const LIMIT_PARAMS = {
  ...EXTENSION_LIMITS,
  timeoutSeconds: EXTENSION_LIMITS.timeoutMs / 1000,
  manifestKilobytes: EXTENSION_LIMITS.manifestBytes / 1024,
};

/** Returns the sentence for a manifest's `{reason, field, detail}`. */
export function describeProblem({reason, ...params}) {
  return i18n.t(`extensions.problems.${reason}`, {...LIMIT_PARAMS, ...params});
}

/** Returns the sentence for a command's `{reason, detail}`. */
export function describeFailure({reason, detail}) {
  return i18n.t(`extensions.failures.${reason}`, {...LIMIT_PARAMS, detail});
}
