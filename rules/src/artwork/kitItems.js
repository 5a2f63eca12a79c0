const SHAPES = {
  board: `
    <g transform="rotate(38 28 28)">
      <path d="M28 1C36 10 37 24 36 36 35.5 45 34 51 32.5 54H23.5C22 51 20.5 45 20 36 19 24 20 10 28 1Z" fill="#fff"/>
      <rect x="23" y="25" width="10" height="22" rx="3" fill="#F28C28" stroke="none"/>
      <path d="M28 7v13"/>
    </g>`,
  paddle: `
    <g transform="rotate(38 28 28)">
      <path d="M28 4v32M24 3h8" stroke-width="3"/>
      <path d="M28 32c5 5 7 12 6 20-3 3-9 3-12 0-1-8 1-15 6-20Z" fill="#F28C28"/>
    </g>`,
  lifeJacket: `
    <path d="M17 9h6c0 7 10 7 10 0h6c0 8 1 12 5 15v20a3 3 0 0 1-3 3H15a3 3 0 0 1-3-3V24c4-3 5-7 5-15Z" fill="#F28C28"/>
    <path d="M28 15v32M12 31h32M12 39h32"/>
    <rect x="24" y="28.5" width="8" height="5" rx="1.5" fill="#fff" stroke-width="1.5"/>`,
  dryBag: `
    <path d="M19 18c-4-13 22-13 18 0"/>
    <path d="M18 18h20l3 8v18a4 4 0 0 1-4 4H19a4 4 0 0 1-4-4V26Z" fill="#fff"/>
    <rect x="16" y="16" width="24" height="6" rx="3" fill="#173B6C" stroke="none"/>
    <path d="M28 28c5 6 5 12 0 12s-5-6 0-12Z" fill="#F28C28" stroke="none"/>`,
  leash: `
    <path d="M23 22c10 0 14 10 8 11s-4-11 5-8 8 13 2 13-2-11 6-6 3 10 2 14"/>
    <ellipse cx="17" cy="18" rx="8" ry="6" stroke="#F28C28" stroke-width="5"/>
    <circle cx="46" cy="47" r="2.5" fill="#173B6C" stroke="none"/>`,
};

export function kitItemSvg(item) {
  return `<svg viewBox="0 0 56 56">
    <g fill="none" stroke="#173B6C" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${SHAPES[item]}</g>
  </svg>`;
}
