// Rasterises artwork/*.svg. A bitmap costs a phone less to draw than hundreds of vector nodes.
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'src/assets/images';
const WIDTHS_BY_FILE_NAME = {
  'adaptive-icon.png': 1024,
  'icon.png': 1024,
  'notification-icon.png': 96,
  'emblem-custom.webp': 720,
  'emblem-krishna.webp': 720,
  'emblem-radha.webp': 720,
  'emblem-ram.webp': 720,
  'emblem-samb-sadashiv.webp': 720,
  'garland.webp': 1170,
  'ghat-dawn.webp': 1170,
  'ghat-night.webp': 1170,
  'shrine.webp': 1170,
};

for (const [fileName, width] of Object.entries(WIDTHS_BY_FILE_NAME)) {
  const image = sharp(`artwork/${fileName.replace(/\.\w+$/, '.svg')}`).resize({ width });
  const encodedImage = fileName.endsWith('.png')
    ? image.png()
    : image.webp({ quality: 94, smartSubsample: true });
  await encodedImage.toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
}
