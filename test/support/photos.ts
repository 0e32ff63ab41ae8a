import sharp from 'sharp';

export const blank = (width: number, height: number, background = 'black') =>
  sharp({ create: { width, height, channels: 3, background } });

/** The hardest kind of picture to compress. */
export const grainy = (width: number, height: number, sigma = 60) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: 'black',
      noise: { type: 'gaussian', mean: 128, sigma },
    },
  });
