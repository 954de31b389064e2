const { TestEnvironment } = require('jest-environment-node');

let loading;
// SQLite would otherwise print each error that it throws.
global.sqlite3ApiConfig = { warn() {} };

/** SQLite's WebAssembly build is an ES module, which Jest's sandbox cannot import for itself. */
module.exports = class SqliteEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    // SQLite recognises blobs by `instanceof`, so both realms must share these.
    Object.assign(this.global, { ArrayBuffer, Float32Array, Uint8Array });
    this.global.loadSqlite = () =>
      (loading ??= import('@sqlite.org/sqlite-wasm').then(sqlite => sqlite.default()));
  }
};
