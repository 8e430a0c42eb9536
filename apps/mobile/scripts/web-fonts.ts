import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { faces } from '../theme/tokens';
import { APP_DIR } from './expo';
import { filesUnder } from './files';
import { publish } from './publish';

const ICON_FONT =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';

// Epilogue's own metrics set its letters high in the line.
const CENTRED_EPILOGUE = 'ascent-override:92%;descent-override:20%';

/** A Japanese page needs hundreds of kilobytes of glyphs, so a face that the device has comes first. */
const INSTALLED_JAPANESE = {
  400: ['NotoSansCJKjp-Regular', 'HiraginoSans-W3', 'YuGothic-Medium'],
  700: ['NotoSansCJKjp-Bold', 'HiraginoSans-W6', 'YuGothic-Bold'],
};

function read(specifier: string): Buffer {
  return readFileSync(require.resolve(specifier));
}

function publishFont(outDir: string, name: string, content: Buffer | string): string {
  return publish(outDir, `assets/fonts/${name}`, content);
}

function fontFace(
  family: string,
  weight: string,
  url: string,
  extra: string,
  installed: string[] = [],
): string {
  const sources = [...installed.map((name) => `local("${name}")`), `url(${url})`];
  return `@font-face{font-family:"${family}";font-weight:${weight};src:${sources.join()};${extra}}`;
}

/** Like Tailwind with classes: any quoted word in the source that names an icon is kept. */
async function iconRules(outDir: string): Promise<string[]> {
  const source = filesUnder(APP_DIR)
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'));
  const words = new Set(source.join().match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  const used = Object.entries(glyphs).filter(([name]) => words.has(name));
  const font = await subsetFont(
    read(ICON_FONT),
    String.fromCodePoint(...used.map(([, code]) => code)),
    { targetFormat: 'woff2', noLayoutClosure: true },
  );
  return [
    fontFace('Icons', '400', publishFont(outDir, 'icons.woff2', font), 'font-display:block'),
    ...used.map(([name, code]) => `[data-icon=${name}]:before{content:"\\${code.toString(16)}"}`),
  ];
}

function latinRules(outDir: string): string[] {
  const cuts = [
    [faces.heading, 'epilogue', 700],
    [faces.heading, 'epilogue', 800],
    [faces.text, 'be-vietnam-pro', 400],
    [faces.text, 'be-vietnam-pro', 600],
  ] as const;
  return cuts.map(([family, slug, weight]) => {
    const font = read(`@fontsource/${slug}/files/${slug}-latin-${weight}-normal.woff2`);
    const url = publishFont(outDir, `${slug}-${weight}.woff2`, font);
    const metrics = family === faces.heading ? CENTRED_EPILOGUE : '';
    return fontFace(family, String(weight), url, `font-display:swap;${metrics}`);
  });
}

function japaneseRules(outDir: string): string[] {
  const ranges: Record<string, string> = JSON.parse(
    read('@fontsource/noto-sans-jp/unicode.json').toString(),
  );
  const slices = Object.entries(ranges).filter(([name]) => name.startsWith('['));
  return Object.entries(INSTALLED_JAPANESE).flatMap(([weight, installed]) =>
    slices.map(([name, range]) => {
      const slice = `noto-sans-jp-${name.slice(1, -1)}-${weight}`;
      const font = read(`@fontsource/noto-sans-jp/files/${slice}-normal.woff2`);
      const url = publishFont(outDir, `${slice}.woff2`, font);
      return fontFace(
        faces.japanese,
        weight,
        url,
        `font-display:swap;unicode-range:${range}`,
        installed,
      );
    }),
  );
}

/** Writes the web app's fonts and gives the tags that load them. */
export async function writeWebFonts(outDir: string): Promise<string> {
  const rules = [...(await iconRules(outDir)), ...latinRules(outDir), ...japaneseRules(outDir)];
  return `<link rel="stylesheet" href="${publishFont(outDir, 'fonts.css', rules.join('\n'))}">`;
}
