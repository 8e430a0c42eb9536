import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import type { PackCredits } from '@food-rescue/core/rules/geo-pack';

export const OSM_CREDIT =
  '© OpenStreetMap contributors (ODbL 1.0) https://www.openstreetmap.org/copyright';

/** The wording that the publishers of the documented sources ask for. */
function standardSources(publisher: string): string[] {
  const processed = `を加工して作成（加工: ${publisher}）`;
  return [
    `地図データ ${OSM_CREDIT}`,
    '© OpenMapTiles (CC BY 4.0) https://openmaptiles.org/',
    `「国土数値情報（鉄道データ、駅別乗降客数データ、行政区域データ）」（国土交通省）（https://nlftp.mlit.go.jp/ksj/）${processed}`,
    `「アドレス・ベース・レジストリ」（デジタル庁）（https://www.digital.go.jp/policies/base_registry_address/）${processed}`,
    `「Geolonia 住所データ」（株式会社Geolonia、CC BY 4.0 https://creativecommons.org/licenses/by/4.0/）（https://geolonia.github.io/japanese-addresses/）${processed}`,
    `「大字・町丁目位置参照情報 国土交通省」（https://nlftp.mlit.go.jp/isj/）${processed}`,
    '駅名の英語表記: Wikidata (CC0)',
    '駅名の読み: IPADIC © 2000-2003 Nara Institute of Science and Technology',
    'Noto Sans © 2022 The Noto Project Authors (SIL OFL 1.1)',
  ];
}

/** A pack made from other sources than the documented ones lists them in `credits.txt`. */
export function readCredits(packDir: string, publisher: string): PackCredits {
  const own = join(packDir, 'credits.txt');
  const licenceDir = join(packDir, 'licenses');
  return {
    sources: existsSync(own)
      ? readFileSync(own, 'utf8').split(/\r?\n/).filter(Boolean)
      : standardSources(publisher),
    licences: readdirSync(licenceDir).map((file) => ({
      name: parse(file).name,
      text: readFileSync(join(licenceDir, file), 'utf8'),
    })),
  };
}
