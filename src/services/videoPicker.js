import { launchImageLibraryAsync } from 'expo-image-picker';

export const videoPicker = {
  // Resolves to the URI of a temporary copy, or to null when the user cancels. The picker cannot
  // limit the duration, and iOS can ignore a trim made in it, so editing stays off.
  async pickVideo() {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['videos'],
      shouldDownloadFromNetwork: true,
    });
    return canceled ? null : assets[0].uri;
  },
};
