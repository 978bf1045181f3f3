import type { DownloadTaskOptions, File, UploadOptions } from 'expo-file-system';
import type { SeenUpload } from '../support/device';

// Each mock refuses what its native module refuses. Tests steer them through `phone` in support/device.ts.
const mockDevice = (): typeof import('../support/device') => require('../support/device');

const mockPermission = (name: 'camera' | 'microphone' | 'addPhotos') => {
  const { phone } = mockDevice();
  phone.asked.push(name);
  const granted = phone.allows[name];
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted, expires: 'never' };
};
const mockRequire = (name: 'camera' | 'microphone' | 'addPhotos') => {
  const { phone } = mockDevice();
  if (!phone.asked.includes(name) || !phone.allows[name]) throw new Error(`Missing ${name} permission`);
};
const mockPick = () => ({ canceled: !mockDevice().phone.picks, assets: mockDevice().phone.picks });

// Expo's own in-memory file system, with sizes that need no memory and transfers that a test answers.
jest.mock('expo-file-system', () => {
  const actual = jest.requireActual('expo-file-system');
  const { prototype } = actual.File;
  const realSize = Object.getOwnPropertyDescriptor(Object.getPrototypeOf(prototype), 'size')!.get!;
  Object.defineProperty(prototype, 'size', {
    get() {
      return (this.exists && mockDevice().fileSizes.get(this.uri)) || realSize.call(this);
    },
  });
  prototype.upload = function (url: string, { signal, onProgress, ...options }: UploadOptions) {
    if (!this.exists || signal?.aborted) return Promise.reject(new Error('The upload could not start'));
    const progress = (fraction: number) =>
      onProgress?.({ bytesSent: this.size * fraction, totalBytes: this.size });
    const upload = { url, uri: this.uri, options, progress, cancelled: false } as SeenUpload;
    mockDevice().phone.uploads.push(upload);
    return new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(Object.assign(upload, { cancelled: true })));
      mockDevice().phone.answerUpload(upload).then(resolve, reject);
    });
  };
  actual.File.createDownloadTask = (
    url: string,
    file: File,
    { headers = {}, onProgress }: DownloadTaskOptions,
  ) => ({
    // Like Android's, it never settles once it is cancelled.
    async downloadAsync() {
      if (/[[\]|^]/.test(file.uri)) throw new Error('java.net.URISyntaxException: Illegal character in path');
      mockDevice().phone.downloads.push({ url, headers });
      const { status, body } = await mockDevice().phone.answerDownload(url);
      if (status !== 200) throw new Error(`Unable to download a file: HTTP ${status}`);
      file.write(body);
      onProgress?.({ bytesWritten: body.length, totalBytes: body.length });
      return file;
    },
  });
  return actual;
});

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: async () => mockPermission('camera'),
  async getPendingResultAsync() {
    const { phone } = mockDevice();
    const assets = require('react-native').Platform.OS === 'android' ? phone.lostPicks : null;
    phone.lostPicks = null;
    return assets && { canceled: false, assets };
  },
  launchImageLibraryAsync: jest.fn(async () => mockPick()),
  launchCameraAsync: jest.fn(async () => (mockRequire('camera'), mockPick())),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn(async () => mockPick()) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-media-library', () => ({
  async requestPermissionsAsync(writeOnly = false) {
    if (!writeOnly) throw new Error('The app does not declare read access to photos');
    return mockPermission('addPhotos');
  },
  Asset: {
    async create(uri: string) {
      mockRequire('addPhotos');
      if (!/^file:.*\.(?:jpg|mp4|mov)$/.test(uri)) throw new Error('Not a local photo or video');
      const file = new (require('expo-file-system').File)(uri);
      mockDevice().phone.cameraRoll.push({ name: file.name, content: await file.text() });
      return { id: uri };
    },
  },
}));

jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: mockDevice().cachedFile('poster.jpg') }) };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image }) },
  };
});

const mockPlayer = (source: string) => {
  const listeners = new Set<(event: object) => void>();
  const player = {
    status: 'loading',
    state: { playing: false, currentTime: 0, didJustFinish: false },
    addListener(_event: string, listener: (event: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setPlaying(playing: boolean) {
      mockDevice().phone.playing[playing ? 'add' : 'delete'](source);
      player.state = { ...player.state, playing };
      for (const listener of listeners) listener({ status: player.status });
    },
    play: () => player.setPlaying(true),
    pause: () => player.setPlaying(false),
    async seekTo(currentTime: number) {
      player.state = { ...player.state, currentTime };
      player.setPlaying(player.state.playing);
    },
    release: () => void mockDevice().phone.playing.delete(source),
    // As on iOS, there are no frames until the video has loaded.
    generateThumbnailsAsync: async () => (player.status === 'readyToPlay' ? [{}] : []),
  };
  return player;
};
const useMockPlayer = (source: string) => {
  const { useEffect, useMemo } = require('react');
  const player = useMemo(() => mockPlayer(source), [source]);
  useEffect(() => player.release, [player]);
  return player;
};
const mockUsePlayer = useMockPlayer;

jest.mock('expo-video', () => ({
  VideoView: require('react-native').View,
  useVideoPlayer: mockUsePlayer,
  createVideoPlayer(source: string) {
    const player = mockPlayer(source);
    setTimeout(() => Object.assign(player, { status: 'readyToPlay' }).pause());
    return player;
  },
}));

jest.mock('expo-audio', () => {
  const { useState, useSyncExternalStore } = require('react');
  let takes = 0;
  const newRecorder = () => ({
    uri: null as string | null,
    isRecording: false,
    async prepareToRecordAsync() {
      mockRequire('microphone');
      this.uri = mockDevice().cachedFile(`recording-${++takes}.m4a`);
    },
    record() {
      this.isRecording = true;
    },
    async stop() {
      this.isRecording = false;
    },
    // Stopping resets the duration.
    getStatus() {
      return {
        isRecording: this.isRecording,
        durationMillis: this.isRecording ? mockDevice().phone.recordedMs : 0,
      };
    },
  });
  return {
    RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
    requestRecordingPermissionsAsync: async () => mockPermission('microphone'),
    setAudioModeAsync: jest.fn(async () => {}),
    useAudioRecorder: () => useState(newRecorder)[0],
    useAudioPlayer: mockUsePlayer,
    useAudioPlayerStatus: (player: ReturnType<typeof mockPlayer>) =>
      useSyncExternalStore(
        (listener: () => void) => player.addListener('playbackStatusUpdate', listener).remove,
        () => player.state,
      ),
  };
});
