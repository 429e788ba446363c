import { categoryTones, type DisposalCode, palette } from '@recycling/contract';
import { t } from 'i18next';
import { toString as renderQr } from 'qrcode';

import { categoryDrawings } from '@/constants/categoryDrawings';
import { qrFormat } from '@/constants/qr';
import { formatMoment, splitIntoGroups } from '@/locales/formats';

// Five codes fit one page of A4 or Letter. Nothing rests on a background colour, which printers leave out.
const style = `
  @page { margin: 12mm }
  .sheet { font: 11pt/1.3 system-ui, sans-serif; color: ${palette.text} }
  .sheet h1 { font-size: 16pt; margin: 0 }
  .sheet p { margin: 0 }
  .slips { display: grid; grid-template-columns: 1fr 1fr; margin: 4mm 1mm 0 0 }
  .slip { display: grid; grid-template-columns: 1fr 52mm; align-items: center; row-gap: 1mm; padding: 4mm;
    margin: 0 -1px -1px 0; border: 1px dashed ${palette.hint}; text-align: center; break-inside: avoid }
  .slip h2 { font-size: 16pt; margin: 0 }
  .slip p { grid-column: 1 / -1 }
  .digits { font-size: 10pt; font-variant-numeric: tabular-nums }
  .picture { width: 24mm }
`;

async function slipOf({ category, token, expiresAt }: DisposalCode): Promise<string> {
  const { body, accent, lines } = categoryDrawings[category];
  const { ink } = categoryTones[category];
  return `<section class="slip">
    <div style="color: ${ink}">
      <svg class="picture" viewBox="0 0 48 48">
        <path d="${accent}" fill="currentColor" opacity="0.28"/>
        <path d="${body}${lines}" fill="none" stroke="currentColor" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
      </svg>
      <h2>${t(`categories.${category}.name`)}</h2>
    </div>
    ${await renderQr(token, { ...qrFormat, type: 'svg' })}
    <p class="digits">${splitIntoGroups(token.replace(/\D/g, '')).join(' ')}</p>
    <p><b>${t('codes.validUntil', { moment: formatMoment(expiresAt) })}</b></p>
  </section>`;
}

/** The codes as HTML, one slip for each bag. It has no names, since paper gets lost, and so no user text to escape. */
export const renderPaperSheet = async (codes: DisposalCode[]): Promise<string> => `<style>${style}</style>
  <div class="sheet">
    <h1>${t('paper.heading')}</h1>
    <p>${t('paper.steps')}</p>
    <div class="slips">${(await Promise.all(codes.map(slipOf))).join('')}</div>
  </div>`;
