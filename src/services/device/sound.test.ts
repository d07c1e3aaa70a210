import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createDeviceSound } from './sound';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let playerCalls;

beforeEach(() => {
  playerCalls = [];
  createAudioPlayer.mockReturnValue({
    seekTo: async (seconds) => playerCalls.push(`seek ${seconds}`),
    play: () => playerCalls.push('play'),
  });
});

async function playTicks(tickCount) {
  const sound = createDeviceSound();
  for (let index = 0; index < tickCount; index += 1) {
    sound.playTick();
    await jest.runAllTimersAsync();
  }
}

it('does not touch the audio session before the first sound', async () => {
  await playTicks(0);
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

it('mixes with music that is already playing', async () => {
  await playTicks(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
  });
});

it('reuses one player per sound', async () => {
  await playTicks(2);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

it('rewinds before each play', async () => {
  await playTicks(2);
  expect(playerCalls).toEqual(['seek 0', 'play', 'seek 0', 'play']);
});
