import escapeHtml from 'escape-html';
import { toString as renderQrCode } from 'qrcode';
import { STAR_TILE_PATH, STAR_TILE_SIZE } from '../../constants/starPattern';
import { lightTheme } from '../../constants/theme';
import { CARD_CAPTION_LINES, isLongLabel, isLongName } from '../../utils/tableCard';
import headHtml from './printSheetHead.html';

const CARDS_PER_PAGE = 4;
const { colors } = lightTheme;

async function renderCard(restaurantName, { label, url }) {
  return `
    <article>
      <header>
        <svg><rect width="100%" height="100%" fill="url(#stars)" /></svg>
        <h1 class="${isLongName(restaurantName) ? 'long' : ''}">${escapeHtml(restaurantName)}</h1>
      </header>
      <div class="code">${await renderQrCode(url, { type: 'svg' })}</div>
      <h2 class="${isLongLabel(label) ? 'long' : ''}">${escapeHtml(label)}</h2>
      <p>${CARD_CAPTION_LINES.join('<br />')}</p>
      <footer>Piyola</footer>
    </article>`;
}

function renderPages(cards) {
  const pages = [];
  for (let index = 0; index < cards.length; index += CARDS_PER_PAGE) {
    pages.push(`<div class="page">${cards.slice(index, index + CARDS_PER_PAGE).join('')}</div>`);
  }
  return pages.join('');
}

/** Resolves to a self-contained HTML document of A4 pages, with one card per table. */
export async function renderPrintSheet(restaurantName, tables) {
  const cards = await Promise.all(tables.map((table) => renderCard(restaurantName, table)));

  return `<!doctype html>
    <html>
      <head>
        ${headHtml}
        <title>${escapeHtml(restaurantName)}</title>
        <style>
          :root {
            --primary: ${colors.primary};
            --on-primary: ${colors.onPrimary};
            --outline: ${colors.outline};
            --text-primary: ${colors.textPrimary};
            --text-secondary: ${colors.textSecondary};
          }
        </style>
      </head>
      <body>
        <svg class="definitions">
          <pattern id="stars" width="${STAR_TILE_SIZE}" height="${STAR_TILE_SIZE}" patternUnits="userSpaceOnUse">
            <path d="${STAR_TILE_PATH}" fill="none" stroke="${colors.onPrimaryPattern}" />
          </pattern>
        </svg>
        ${renderPages(cards)}
      </body>
    </html>`;
}
