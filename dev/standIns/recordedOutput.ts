import type { DeviceServices } from '@/services/appServices';

/** Everything that the app has played, shared or copied. */
export interface OutputRecord {
  haptics: string[];
  sounds: string[];
  sharedTexts: string[];
  historyCsv: string | null;
  clipboard: string;
}

export function createOutputRecord(): OutputRecord {
  return { haptics: [], sounds: [], sharedTexts: [], historyCsv: null, clipboard: '' };
}

export function createRecordedOutput(
  record: OutputRecord,
): Pick<DeviceServices, 'haptics' | 'sound' | 'sharing'> {
  return {
    haptics: {
      playTap: () => record.haptics.push('tap'),
      playMala: () => record.haptics.push('mala'),
      playGoal: () => record.haptics.push('goal'),
      playSelection: () => record.haptics.push('selection'),
    },
    sound: {
      playTick: () => record.sounds.push('tick'),
      playBell: () => record.sounds.push('bell'),
    },
    sharing: {
      async shareText(text) {
        record.sharedTexts.push(text);
      },
      async shareHistoryCsv(csv) {
        record.historyCsv = csv;
      },
      deleteHistoryCsv() {
        record.historyCsv = null;
      },
      async copyText(text) {
        record.clipboard = text;
      },
      readClipboard: async () => record.clipboard,
    },
  };
}
