// Draws the app's icons: a face with one half of its smile solid and the other dashed, as the
// charts draw left and right.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { PNG } from 'pngjs';
import { gradients } from '../../src/config/theme';

/** The distance to a shape's edge, negative inside. The tile runs from −1 to 1, with y down. */
type Shape = (x: number, y: number) => number;

const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

function bar(atX: number, top: number, bottom: number, radius: number): Shape {
  return (x, y) => Math.hypot(x - atX, y - clamp(y, top, bottom)) - radius;
}

/** Part of the smile, in degrees to either side of straight down. */
function smile(from: number, to: number): Shape {
  const [centreY, radius] = [-0.16, 0.66];
  return (x, y) => {
    const angle = clamp(Math.atan2(x, y - centreY), (from * Math.PI) / 180, (to * Math.PI) / 180);
    return Math.hypot(x - radius * Math.sin(angle), y - centreY - radius * Math.cos(angle)) - 0.068;
  };
}

const FEATURES = [
  bar(-0.36, -0.33, -0.17, 0.085),
  bar(0.36, -0.33, -0.17, 0.085),
  bar(0, -0.56, 0.2, 0.024),
  smile(-56, 0),
  smile(19, 28),
  smile(47, 56),
];

const face: Shape = (x, y) => Math.min(...FEATURES.map(feature => feature(x, y)));
const everywhere: Shape = () => -Infinity;
const nowhere: Shape = () => Infinity;
const roundedTile: Shape = (x, y) =>
  Math.hypot(Math.max(0, Math.abs(x) - 0.55), Math.max(0, Math.abs(y) - 0.55)) - 0.45;

const [FROM, TO] = gradients.mark.map(colour => [...Buffer.from(colour.slice(1), 'hex')]);

interface Icon {
  pixels: number;
  /** How many tiles wide the picture is. */
  span: number;
  opaque: Shape;
  white: Shape;
}

function draw(path: string, { pixels, span, opaque, white }: Icon): void {
  const png = new PNG({ width: pixels, height: pixels });
  const step = (2 * span) / pixels;
  for (let at = 0; at < pixels * pixels; at++) {
    const x = ((at % pixels) + 0.5) * step - span;
    const y = (Math.floor(at / pixels) + 0.5) * step - span;
    const cover = (shape: Shape): number => clamp(0.5 - shape(x, y) / step, 0, 1);
    const along = clamp((x + y + 2) / 4, 0, 1);
    const whiteness = cover(white);
    const colour = FROM.map((from, i) => from + (TO[i] - from) * along);
    const rgba = [...colour.map(part => part + (255 - part) * whiteness), 255 * cover(opaque)];
    png.data.set(rgba.map(Math.round), at * 4);
  }
  mkdirSync(dirname(path), { recursive: true });
  // The App Store refuses an icon with an alpha channel.
  writeFileSync(path, PNG.sync.write(png, { colorType: opaque === everywhere ? 2 : 6 }));
}

const IOS = 'ios/Mimetry/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const launch = { pixels: 480, span: 1.5, opaque: roundedTile, white: face };
const layer = { pixels: 432, span: 1.5 };

draw(`${IOS}/AppIcon.appiconset/icon.png`, {
  pixels: 1024,
  span: 1,
  opaque: everywhere,
  white: face,
});
draw(`${IOS}/Mark.imageset/mark.png`, launch);
draw(`${ANDROID}/drawable-xxhdpi/mark.png`, launch);
draw(`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`, { ...launch, pixels: 192, span: 1.1 });
draw(`${ANDROID}/mipmap-xxxhdpi/ic_launcher_background.png`, {
  ...layer,
  opaque: everywhere,
  white: nowhere,
});
draw(`${ANDROID}/mipmap-xxxhdpi/ic_launcher_foreground.png`, {
  ...layer,
  opaque: face,
  white: everywhere,
});
