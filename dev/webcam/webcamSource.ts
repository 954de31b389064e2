import type { Sighting } from '../../src/domain/solver/sighting';
import type { CameraPermission } from '../../src/services/tracking/faceTracker';
import type { LandmarkSource } from '../../src/services/tracking/landmarkTracker';
import type { Interruption } from '../../src/types/model/recording';
import type { Cell } from '../../src/utils/cell';
import { createSignal } from '../../src/utils/signal';
import { loadFaceFinder, type FaceFinder } from './faceMesh';

declare class MediaStreamTrackProcessor {
  constructor(init: { track: MediaStreamTrack; maxBufferSize: number });
  readable: ReadableStream<VideoFrame>;
}

const openCamera = (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user', frameRate: 60 } });

const closeCamera = (stream: MediaStream | null): void =>
  stream?.getTracks().forEach(track => track.stop());

async function permission(): Promise<CameraPermission> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'prompt' ? 'undetermined' : state;
}

/** Reads frames straight from the camera, so it needs no preview. `shown` lends one the stream. */
export function webcamSource(shown: Cell<MediaStream | null>): LandmarkSource {
  const sightings = createSignal<[Sighting | null, number]>();
  const interruptions = createSignal<[Interruption]>();
  const pad = document.createElement('canvas').getContext('2d', { willReadFrequently: true })!;
  let finder: FaceFinder | undefined;
  let following = Promise.resolve();

  async function follow(track: MediaStreamTrack, find: FaceFinder): Promise<void> {
    const pictures = new MediaStreamTrackProcessor({
      track,
      maxBufferSize: 1,
    }).readable.getReader();
    for (let next = await pictures.read(); !next.done; next = await pictures.read()) {
      const { displayWidth: width, displayHeight: height, timestamp } = next.value;
      Object.assign(pad.canvas, { width, height });
      pad.drawImage(next.value, 0, 0);
      next.value.close();
      sightings.emit(await find(pad.canvas), timestamp / 1000);
      // On a slow machine a picture is always waiting, and the screen would never get a turn.
      await new Promise(resume => setTimeout(resume));
    }
  }

  async function interrupt(): Promise<void> {
    interruptions.emit((await permission()) === 'granted' ? 'interrupted' : 'permission');
  }

  return {
    id: 'webcam',
    name: 'Webcam and MediaPipe',
    model: 'faceMesh',
    // Some cameras, and most virtual ones, can be set to mirror their picture.
    needsSideCheck: true,
    onSighting: sightings.subscribe,
    onInterruption: interruptions.subscribe,
    permission,
    async isSupported() {
      const devices = await navigator.mediaDevices.enumerateDevices();
      return (
        'MediaStreamTrackProcessor' in window && devices.some(({ kind }) => kind === 'videoinput')
      );
    },
    async requestPermission() {
      // A refusal is read from the permission, and any other failure comes again on starting.
      await openCamera().then(closeCamera, () => {});
      return permission();
    },
    async start() {
      finder ??= await loadFaceFinder();
      const stream = await openCamera();
      const [track] = stream.getVideoTracks();
      track.onended = interrupt;
      shown.set(stream);
      following = follow(track, finder).catch(cause => {
        console.error(cause);
        return interrupt();
      });
    },
    async stop() {
      closeCamera(shown.get());
      shown.set(null);
      await following;
    },
  };
}
