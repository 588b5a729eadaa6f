import { PALETTES, type Colors } from '@carpool/contract/palette';
import type { Language } from '@carpool/rules/language';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../../platform/config';
import { PAGES, type PageText } from './page-texts';

const FRAME = {
  fr: { controller: 'Responsable du traitement', other: 'en', otherName: 'English' },
  en: { controller: 'Data controller', other: 'fr', otherName: 'Français' },
};

const { light, dark } = PALETTES;
const variables = ({ wall, board, text, outline }: Colors): string =>
  `--wall:${wall};--board:${board};--text:${text};--line:${outline}`;

const STYLE = `
:root{color-scheme:light dark;${variables(light)}}
@media(prefers-color-scheme:dark){:root{${variables(dark)}}}
body{margin:0;font:1rem/1.5 system-ui,sans-serif;background:var(--wall);color:var(--text);overflow-wrap:anywhere}
header{display:flex;flex-wrap:wrap;justify-content:space-between;background:${light.lagoon};border-bottom:2px solid ${light.shadow}}
header a{padding:12px 16px;color:${light.onPaint};font-weight:700}
main{max-width:40rem;margin:auto;padding:0 16px 32px}
h1{font:900 1.75rem/1.2 Rockwell,'Roboto Slab',serif}
h2{margin:0;font-size:1.0625rem}p{margin:8px 0 0}
section,main>a{display:block;margin-top:12px;padding:16px;border:2px solid var(--line);border-radius:6px;background:var(--board)}
main>a{background:${light.coral};color:${light.onPaint};font-weight:700;text-align:center;text-decoration:none;box-shadow:3px 3px ${light.shadow}}`;

const escape = (text: string): string =>
  text.replace(/[&<>"]/g, (char) => `&#${char.charCodeAt(0)};`);

function render({ title, sections, action }: PageText, language: Language, config: Config): string {
  const { controller, other, otherName } = FRAME[language];
  const operator = [config.OPERATOR_NAME, config.OPERATOR_EMAIL].filter(
    (line) => line !== undefined,
  );
  const all = operator.length > 0 ? [...sections, [controller, ...operator] as const] : sections;
  const boards = all.map(
    ([heading, ...paragraphs]) =>
      `<section><h2>${heading}</h2>${paragraphs.map((text) => `<p>${escape(text)}</p>`).join('')}</section>`,
  );
  return `<!doctype html><html lang="${language}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${title} · En Route</title><style>${STYLE}</style>
<header><a href="/app/">En Route</a><a href="?lang=${other}" lang="${other}">${otherName}</a></header>
<main><h1>${title}</h1>${boards.join('')}<a href="${action.href}">${action.label}</a></main></html>`;
}

/** The privacy notice and the account deletion page that app stores ask for. They need no script. */
export function servePublicPages(app: FastifyInstance, config: Config): void {
  for (const [path, texts] of Object.entries(PAGES)) {
    app.get<{ Querystring: { lang?: string | string[] } }>(path, (request, reply) => {
      const wanted = String(request.query.lang ?? request.headers['accept-language']);
      const language = wanted.startsWith('en') ? 'en' : 'fr';
      return reply
        .type('text/html; charset=utf-8')
        .header('vary', 'accept-language')
        .send(render(texts[language], language, config));
    });
  }
}
