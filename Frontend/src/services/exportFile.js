import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getFile = () => new File(Paths.cache, 'glowworm.json');

export const exportFile = {
  // The file outlives the call, because the receiving app may read it later.
  async share(json) {
    const file = getFile();
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  remove() {
    const file = getFile();
    if (file.exists) file.delete();
  },
};
