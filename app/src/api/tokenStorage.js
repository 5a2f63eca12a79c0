/** The sign-in token, which lives in the secure store so that the background task has it too. */
export function createTokenStorage({ secrets, storage }) {
  return {
    // iOS keeps secrets when an app is removed, so one only counts beside our own mark.
    read: async () => ((await storage.read('signedIn')) ? secrets.read('token') : null),

    async write(token) {
      await secrets.write('token', token);
      await storage.write('signedIn', true);
    },

    async clear() {
      await storage.remove('signedIn');
      await secrets.remove('token');
    },
  };
}
