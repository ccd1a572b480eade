import { files, Paths } from './expo-file-system.js';

/** An asset has no `localUri` until it has been copied out of the app's package. */
export const Asset = {
  fromModule: (name) => ({
    localUri: null,
    async downloadAsync() {
      this.localUri = `${Paths.cache.uri}/ExponentAsset-${name}`;
      files.add(this.localUri);
      return this;
    },
  }),
};
