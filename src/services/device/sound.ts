import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import bellSource from '@/assets/sounds/bell.wav';
import tickSource from '@/assets/sounds/tick.wav';

export interface Sound {
  playTick(): void;
  playBell(): void;
}

async function createMixingPlayer(source: number): Promise<AudioPlayer> {
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  // Deactivating the iOS audio session after each tick would delay the next one.
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}

/** Sounds are off by default, so a player is created on first use and not at launch. */
export function createDeviceSound(): Sound {
  const playersBySource = new Map<number, Promise<AudioPlayer>>();

  async function playFromStart(source: number): Promise<void> {
    const pendingPlayer = playersBySource.get(source) ?? createMixingPlayer(source);
    playersBySource.set(source, pendingPlayer);
    const player = await pendingPlayer;
    await player.seekTo(0);
    player.play();
  }

  return {
    playTick: () => void playFromStart(tickSource),
    playBell: () => void playFromStart(bellSource),
  };
}
