/** The size of the studio's photographs, in pixels. */
export const PICTURE = { width: 480, height: 640 };
