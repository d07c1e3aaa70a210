import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareHistoryCsv(csv: string): Promise<void>;
  /** Deletes the file that `shareHistoryCsv` left for the receiving app to read. */
  deleteHistoryCsv(): void;
  copyText(text: string): Promise<void>;
  readClipboard(): Promise<string>;
}

function getHistoryFile(): File {
  return new File(Paths.cache, 'sumiran-history.csv');
}

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareHistoryCsv(csv) {
    const file = getHistoryFile();
    file.create({ overwrite: true });
    file.write(csv);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  deleteHistoryCsv() {
    const file = getHistoryFile();
    if (file.exists) {
      file.delete();
    }
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  readClipboard: () => getStringAsync(),
};
