const GALLERY_SIZE = { width: 1200, height: 760 };

/**
 * Photo sizes, and a slot per dish as `[x, y, scale]` from the photo's centre. The first slot is
 * the main dish. It stays near the centre, because cards crop a cover to a strip or a square.
 */
export const LAYOUTS = {
  menuItem: { width: 800, height: 800, slots: [[0, 0, 1]] },
  centered: {
    ...GALLERY_SIZE,
    slots: [
      [0, 0, 0.92],
      [-545, -215, 0.44],
      [570, 200, 0.48],
      [-500, 175, 0.28],
      [535, -225, 0.4],
    ],
  },
  diagonal: {
    ...GALLERY_SIZE,
    slots: [
      [-105, 10, 0.96],
      [505, -165, 0.52],
      [455, 245, 0.36],
      [-590, -290, 0.32],
    ],
  },
  closeUp: {
    ...GALLERY_SIZE,
    slots: [
      [-70, 10, 1.16],
      [585, -235, 0.44],
    ],
  },
  pair: {
    ...GALLERY_SIZE,
    slots: [
      [-190, 30, 0.84],
      [430, -130, 0.64],
      [325, 305, 0.36],
      [-560, -320, 0.32],
    ],
  },
  spread: {
    ...GALLERY_SIZE,
    slots: [
      [0, -40, 0.6],
      [-445, -180, 0.46],
      [450, 170, 0.52],
      [-345, 225, 0.38],
      [425, -250, 0.42],
      [15, 405, 0.4],
    ],
  },
};
