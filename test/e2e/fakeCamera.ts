import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { Pose } from '../standins/faceScript';
import { openStudio } from '../support/studio/openStudio';

const SIZE = { width: 640, height: 480 };

export const CAMERA_FILE = join(tmpdir(), `mimetry-camera-${process.pid}.y4m`);
export const CAMERA_FLAGS = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
];

/** A y4m video of one frame: BT.601, with a colour sample for every four pixels. */
function toY4m(rgba: Buffer) {
  const { width, height } = SIZE;
  const count = width * height;
  const planes = Buffer.alloc(count * 1.5);
  for (let pixel = 0; pixel < count; pixel++) {
    const [r, g, b] = [rgba[pixel * 4], rgba[pixel * 4 + 1], rgba[pixel * 4 + 2]];
    const colourAt = count + ((pixel / width) >> 1) * (width / 2) + ((pixel % width) >> 1);
    planes[pixel] = 16 + 0.257 * r + 0.504 * g + 0.098 * b;
    planes[colourAt] = 128 - 0.148 * r - 0.291 * g + 0.439 * b;
    planes[colourAt + count / 4] = 128 + 0.439 * r - 0.368 * g - 0.071 * b;
  }
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), planes]);
}

export const EMPTY_ROOM = toY4m(Buffer.alloc(SIZE.width * SIZE.height * 4, 128));

/** Chromium decodes the picture, or the video at that second. */
async function shoot(page: Page, src: string, second?: number) {
  const png = await page.evaluate(
    async shot => {
      const media = shot.second === undefined ? new Image() : document.createElement('video');
      await new Promise((onload, onerror) =>
        Object.assign(
          media,
          { src: shot.src, currentTime: shot.second },
          { onload, onerror, onseeked: onload },
        ),
      );
      const picture = await createImageBitmap(media);
      const canvas = Object.assign(document.createElement('canvas'), shot.size);
      const [x, y] = [canvas.width - picture.width, canvas.height - picture.height];
      canvas.getContext('2d')!.drawImage(picture, x / 2, y / 2);
      return canvas.toDataURL().split(',')[1];
    },
    { src, second, size: SIZE },
  );
  return toY4m(PNG.sync.read(Buffer.from(png, 'base64')).data);
}

export function shootVideo(page: Page, path: string, seconds: number[]) {
  const src = `data:video/mp4;base64,${readFileSync(path, 'base64')}`;
  return Promise.all(seconds.map(second => shoot(page, src, second)));
}

export async function shootAvatar(page: Page, avatarId: string, poses: Pose[]) {
  await openStudio(page);
  await page.evaluate(id => window.studio.seat(id), avatarId);
  const pictures = await page.evaluate(all => all.map(window.studio.photograph), poses);
  return Promise.all(pictures.map(src => shoot(page, src)));
}

/**
 * Chromium reads the file again for every frame, so writing over it changes what the camera sees.
 * Each pose then lasts until the test has seen it, however slow the machine is.
 */
export function showCamera(video: Buffer) {
  writeFileSync(CAMERA_FILE, video, { flag: existsSync(CAMERA_FILE) ? 'r+' : 'w' });
}
