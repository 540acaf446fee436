/** A refused file. `code` is fileTooLarge, notSpreadsheet, passwordProtected, noDateHeader or noSessions. */
export class ImportError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
  }
}
