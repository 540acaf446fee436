export function createFakeFileStore() {
  const bytesByExternalUri = new Map();
  const contentByPath = new Map();

  return {
    async copyIntoSandbox({ uri }, importId) {
      if (!bytesByExternalUri.has(uri)) throw new Error(`no file exists at uri ${uri}`);
      const sourcePath = `imports/${importId}`;
      contentByPath.set(sourcePath, bytesByExternalUri.get(uri));
      return sourcePath;
    },
    readBytes: async (sourcePath) => contentByPath.get(sourcePath),
    async deleteFile(sourcePath) {
      contentByPath.delete(sourcePath);
    },
    async writeTextFile(fileName, text) {
      contentByPath.set(fileName, text);
      return `file:///cache/${fileName}`;
    },
    async deleteAllFiles() {
      contentByPath.clear();
    },

    /** Creates a file outside the sandbox, and returns it as the picker or a share would. */
    addExternalFile(name, bytes, uri = `file:///external/${bytesByExternalUri.size}`) {
      bytesByExternalUri.set(uri, bytes);
      return { uri, name };
    },
    listSandboxPaths: () => [...contentByPath.keys()],
    readTextFile: (fileName) => contentByPath.get(fileName),
  };
}
