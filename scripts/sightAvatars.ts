/** Shows every avatar to face_mesh in every test pose, and saves the landmarks for the unit tests. */
import { chromium } from '@playwright/test';
import { AVATARS } from '../src/config/avatars';
import type { Pose } from '../test/standins/faceScript';
import { chromiumOptions } from '../test/support/chromium';
import { openStudio } from '../test/support/studio/openStudio';
import { AJAR, POSES, poseName, sided } from '../test/support/studio/poses';
import { packLandmarks, saveSightings, type Sightings } from '../test/support/studio/sightings';

async function sightAvatars(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  const sight = async (pose: Pose): Promise<number[]> =>
    packLandmarks(await page.evaluate(shown => window.studio.sight(shown), pose));
  const avatars: Sightings = {};
  await openStudio(page);
  for (const { id } of AVATARS) {
    console.log(id);
    await page.evaluate(avatarId => window.studio.seat(avatarId), id);
    // Lets go of the last avatar's face.
    await sight({});
    const blink = await page.evaluate(() => window.studio.blinkLeaving(2));
    avatars[id] = { [AJAR]: await sight(sided('eyeBlink', blink, blink)) };
    await sight({});
    for (const pose of POSES) {
      avatars[id][poseName(pose)] = await sight(pose);
    }
  }
  await browser.close();
  saveSightings(avatars);
}

sightAvatars();
