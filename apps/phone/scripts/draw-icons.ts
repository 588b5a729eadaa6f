// Renders the icons and the splash from the logo. Run it after changing the logo or the palette.
import { PALETTES } from '@carpool/contract/palette';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { LOGO, LOGO_SILHOUETTE } from '../src/ui/logo-picture';
import { attributesOf } from '../src/ui/strokes';

const colors = PALETTES.light;

const logo = LOGO.strokes
  .map((stroke) => attributesOf(stroke, colors))
  .map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  )
  .join('');
const silhouette = `<path transform="translate(0 -9)" d="${LOGO_SILHOUETTE}" fill="#fff" fill-rule="evenodd"/>`;

/** A square of which the logo's height takes the given share. */
function square(content: string, share: number, background?: string): string {
  const side = LOGO.height / share;
  const [x, y] = [(LOGO.width - side) / 2, (LOGO.height - side) / 2];
  const ground = background
    ? `<rect x="${x}" y="${y}" width="${side}" height="${side}" fill="${background}"/>`
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${side} ${side}" stroke-linecap="round" stroke-linejoin="round">${ground}${content}</svg>\n`;
}

// Android masks an adaptive icon and a splash to a circle of about two thirds.
const IMAGES: [file: string, pixels: number, svg: string][] = [
  ['assets/icon.png', 1024, square(logo, 0.78, colors.coral)],
  ['assets/adaptive-icon.png', 1024, square(logo, 0.5)],
  ['assets/monochrome-icon.png', 1024, square(silhouette, 0.8)],
  ['assets/splash.png', 1024, square(logo, 0.7)],
  ['assets/notification-icon.png', 96, square(silhouette, 1.6)],
  ['public/icon-192.png', 192, square(logo, 0.78, colors.coral)],
  ['public/icon-512.png', 512, square(logo, 0.62, colors.coral)],
];

async function drawIcons(): Promise<void> {
  const app = join(__dirname, '..');
  await writeFile(join(app, 'public/logo.svg'), square(logo, 1));
  for (const [file, pixels, svg] of IMAGES) {
    await sharp(Buffer.from(svg), { density: 1200 })
      .resize(pixels)
      .png({ palette: true })
      .toFile(join(app, file));
  }
}

void drawIcons();
