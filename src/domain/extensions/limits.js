/** What an extension may use. docs/extensions.md explains each value. */
export const EXTENSION_LIMITS = {
  manifestBytes: 256 * 1024,
  commandCount: 20,
  expressionLength: 20000,
  timeoutMs: 5000,
  // JSONata also counts the keys of one object, which it evaluates in parallel.
  depth: 10000,
  sequenceLength: 50000,
  // Above the largest scene file, so that every scene's text can be read.
  stringLength: 2500000,
  // How far one value may exceed twice the input, in characters and items.
  extraValueSize: 10000000,
  columnCount: 5,
};

/**
 * Why a command failed. `reason` is a key under `extensions.failures` in the
 * strings, and `detail` fills its placeholder.
 */
export class ExtensionFailure extends Error {
  constructor(reason, detail = '') {
    super(`Extension command failed: reason=${reason}, detail=${detail}`);
    this.name = 'ExtensionFailure';
    this.reason = reason;
    this.detail = detail;
  }
}
