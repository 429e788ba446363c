import { renderSVG } from 'uqr';

import { categories, type Category } from './fields';
import { categoryTones, palette } from './palette';

/** The project's own texts. They are not escaped, so none may come from a user. */
interface CardTexts {
  title: string;
  steps: string;
  validUntil: string;
  names: Record<Category, string>;
}

// The codes stand far apart, so that a scanner sees one at a time.
const style = `
  .service-card { display: grid; gap: 2mm; max-width: 180mm; color: ${palette.text} }
  .service-card :is(h3, p, figure) { margin: 0 }
  .service-card div { display: grid; grid-template-columns: repeat(auto-fit, minmax(62mm, 1fr)); margin-top: 2mm }
  .service-card figure { margin: 0 -1px -1px 0; padding: 4mm 2mm; border: 1px dashed ${palette.hint}; text-align: center }
  .service-card figcaption { font-size: 14pt; font-weight: 700 }
  .service-card svg { width: 42mm; height: 42mm }
  .service-card small { display: block; font-size: 8pt; font-variant-numeric: tabular-nums }
  @media print { .service-card figure { padding-block: 18mm } }
`;

/** The installer's card of service codes as HTML. */
export function renderServiceCard(tokens: Record<Category, string>, texts: CardTexts): string {
  const codes = categories.map(
    (category) => `<figure>
      <figcaption style="color: ${categoryTones[category].ink}">${texts.names[category]}</figcaption>
      ${renderSVG(tokens[category], { ecc: 'H', border: 4 })}
      <small>${tokens[category].match(/\d{4}/g)?.join(' ')}</small>
    </figure>`,
  );
  return `<style>${style}</style>
    <section class="service-card">
      <h3>${texts.title}</h3>
      <p>${texts.steps}</p>
      <p><b>${texts.validUntil}</b></p>
      <div>${codes.join('')}</div>
    </section>`;
}
