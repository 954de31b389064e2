/** In points: the screen, what the notch and the home bar take of it, and the keyboard's height. */
const DEVICES = {
  small: { width: 320, height: 568, top: 20, bottom: 0, keyboard: 254 },
  phone: { width: 390, height: 844, top: 47, bottom: 34, keyboard: 336 },
  tablet: { width: 820, height: 1180, top: 24, bottom: 20, keyboard: 340 },
};

export interface TourOptions {
  device: (typeof DEVICES)['phone'];
  textScale: number;

  /** Saves each stop's screenshots in this folder. */
  album?: string;
  stage: 'drawn' | 'none';
}

export const DEVICE_NAMES = Object.keys(DEVICES) as (keyof typeof DEVICES)[];

/** A Playwright project that takes the tour on one device. */
export function tourOn(name: keyof typeof DEVICES, textScale: number, more?: Partial<TourOptions>) {
  const device = DEVICES[name];
  const tourOptions: TourOptions = { device, textScale, stage: 'none', ...more };
  return {
    name: `${name}-${100 * textScale}`,
    testDir: __dirname,
    use: { viewport: { width: device.width, height: device.height }, tourOptions },
  };
}
