/** Landmark numbers, on the subject's own sides. */
export const SIDE_POINTS = {
  left: { upperLid: 386, lowerLid: 374, brow: 334, corner: 291 },
  right: { upperLid: 159, lowerLid: 145, brow: 105, corner: 61 },
};

export const USED_POINTS = Object.values(SIDE_POINTS).flatMap(side => Object.values(side));
