import { colors } from './tokens';

/** The mark's drawing on a 100 by 100 grid: four seats from above, three taken and one free. */
export const MARK_SEATS = `
  <g fill="${colors.text}">
    <rect x="21" y="24" width="21" height="22" rx="6.5"/><rect x="44" y="26" width="4" height="18" rx="2"/>
    <rect x="53" y="24" width="21" height="22" rx="6.5"/><rect x="76" y="26" width="4" height="18" rx="2"/>
    <rect x="21" y="54" width="21" height="22" rx="6.5"/><rect x="44" y="56" width="4" height="18" rx="2"/>
    <rect x="76" y="56" width="4" height="18" rx="2"/>
  </g>
  <g fill="none" stroke="${colors.text}" stroke-width="2.4" stroke-linecap="round">
    <rect x="54.2" y="55.2" width="18.6" height="19.6" rx="5.5"/><path d="M63.5 61v8M59.5 65h8"/>
  </g>`;

export const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><rect width="100" height="100" rx="24" fill="${colors.accentFill}"/>${MARK_SEATS}</svg>`;
