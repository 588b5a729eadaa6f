jest.mock('expo-location', () => require('../fake-location').locationModule);
jest.mock('expo-task-manager', () => require('../fake-location').taskManagerModule);
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), seekTo: async () => {} };
  return { createAudioPlayer: () => player, setAudioModeAsync: jest.fn(async () => {}) };
});

afterEach(() => require('../fake-location').resetLocation());
