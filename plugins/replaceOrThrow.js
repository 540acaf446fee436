/** Replaces the first `searchText` in `source`. Fails the prebuild when an upgrade has changed the generated code. */
function replaceOrThrow(source, searchText, replacement) {
  if (!source.includes(searchText)) throw new Error(`source does not contain searchText "${searchText}"`);
  return source.replace(searchText, replacement);
}

module.exports = { replaceOrThrow };
