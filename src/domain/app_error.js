/**
 * A failure that the writer must see. The interface shows the string
 * `errors.<code>`, interpolated with `params`.
 */
export class AppError extends Error {
  constructor(code, params = {}) {
    super(`Operation refused: code=${code}, params=${JSON.stringify(params)}`);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}
