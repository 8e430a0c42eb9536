import sharp from 'sharp';
import { MARK_PATHS } from '../theme/mark';
import { colors } from '../theme/tokens';

async function draw(file: string, margin: number, ground: string): Promise<void> {
  const side = 48 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${ground}"/>
    <g transform="translate(${margin} ${margin})">
      <path d="${MARK_PATHS.bowl}" fill="${colors.white}"/>
      <path d="${MARK_PATHS.shoot}" fill="${colors['leaf-light']}"/>
    </g></svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${file}`);
}

void draw('icon.png', 8, colors.leaf);
// Android crops an adaptive icon to its middle two thirds.
void draw('mark.png', 20, 'none');
