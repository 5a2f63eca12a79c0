import { colors } from '../../theme';

const picture = (shapes) =>
  `<svg viewBox="0 0 342 240"><g fill="none" stroke-linecap="round" stroke-linejoin="round">${shapes}</g></svg>`;

const onBoard = (paddler) =>
  picture(`
    <rect width="342" height="240" fill="${colors.sky}"/>
    <path d="M0 168q28-8 57 0t57 0 57 0 57 0 57 0 57 0V240H0Z" fill="${colors.farSea}"/>
    <path d="M56 178h190q30-1 46-8-10 22-56 22H64q-10-2-8-14Z" fill="${colors.accent}"/>
    <path d="M76 185h160" stroke="${colors.surface}" stroke-width="2.5"/>${paddler}
    <path d="M0 194q28-10 57 0t57 0 57 0 57 0 57 0 57 0V240H0Z" fill="${colors.sea}" opacity=".85"/>`);

/** SVG for each card of the lesson, in order. */
export const LESSON_PICTURES = {
  gear: picture(`
    <rect width="342" height="240" fill="${colors.sky}"/>
    <path d="M0 150q28-8 57 0t57 0 57 0 57 0 57 0 57 0V240H0Z" fill="${colors.farSea}"/>
    <path d="M0 186c120-14 240-6 342 12v42H0Z" fill="${colors.sand}"/>
    <path d="M240 24c26 34 28 120 16 186h-32c-12-66-10-152 16-186Z" fill="${colors.accent}"/>
    <path d="M240 48v140" stroke="${colors.surface}" stroke-width="2.5"/>
    <path d="M138 200c20 24 36-14 50 4s34 16 52 0" stroke="${colors.primaryDark}" stroke-width="2.5"/>
    <path d="M112 136l-6 74M128 136l6 74" stroke="${colors.primary}" stroke-width="13"/>
    <path d="M102 86l-18 24 14 14M138 86l34 22 48-8" stroke="${colors.primary}" stroke-width="9"/>
    <path d="M102 76h10c0 9 16 9 16 0h10l4 22v36a5 5 0 0 1-5 5h-34a5 5 0 0 1-5-5V98Z" fill="${colors.accent}"/>
    <path d="M120 86v50M100 110h40M100 124h40" stroke="${colors.surface}" stroke-width="2.5"/>
    <circle cx="120" cy="57" r="13" fill="${colors.primary}"/>
    <rect x="124" y="193" width="18" height="9" rx="3" fill="${colors.accent}"/>`),

  kneel: onBoard(`
    <path d="M62 178q20-22 34-8t26 2" stroke="${colors.primaryDark}" stroke-width="2.5"/>
    <path d="M122 172h42l-14-34" stroke="${colors.primary}" stroke-width="13"/>
    <path d="M151 132l8-30" stroke="${colors.accent}" stroke-width="27"/>
    <circle cx="164" cy="72" r="13" fill="${colors.primary}"/>
    <path d="M184 72 220 184" stroke="${colors.primaryDark}" stroke-width="4"/>
    <path transform="translate(218 178) rotate(-18)" d="M0 0c9 9 10 26 8 36H-8C-10 26-9 9 0 0Z" fill="${colors.primaryDark}"/>
    <path d="M162 100l30-4M162 104l18 22 24 8" stroke="${colors.primary}" stroke-width="9"/>`),

  stand: onBoard(`
    <path d="M62 178q24-24 44-8t42-2" stroke="${colors.primaryDark}" stroke-width="2.5"/>
    <path d="M154 110l6 30-10 32M158 110l16 30-6 32" stroke="${colors.primary}" stroke-width="13"/>
    <path d="M156 102l4-32" stroke="${colors.accent}" stroke-width="27"/>
    <circle cx="163" cy="40" r="13" fill="${colors.primary}"/>
    <path d="M196 46 222 184" stroke="${colors.primaryDark}" stroke-width="4"/>
    <path transform="translate(221 178) rotate(-11)" d="M0 0c9 9 10 26 8 36H-8C-10 26-9 9 0 0Z" fill="${colors.primaryDark}"/>
    <path d="M163 66l33-18M163 72l18 24 25 8" stroke="${colors.primary}" stroke-width="9"/>
    <path d="M216 36h84m-10-8 10 8-10 8" stroke="${colors.sea}" stroke-width="3"/>`),

  turn: picture(`
    <rect width="342" height="240" fill="${colors.farSea}"/>
    <path d="M150 14c34 40 36 140 20 212h-40c-16-72-14-172 20-212Z" fill="${colors.accent}"/>
    <path d="M150 36v50" stroke="${colors.surface}" stroke-width="3"/>
    <path d="M146 104 232 84" stroke="${colors.primaryDark}" stroke-width="4"/>
    <path transform="translate(228 85) rotate(-103)" d="M0 0c9 9 10 26 8 36H-8C-10 26-9 9 0 0Z" fill="${colors.primaryDark}"/>
    <path d="M130 134l16-30M170 134l20-40" stroke="${colors.primary}" stroke-width="9"/>
    <path d="M132 136h36" stroke="${colors.surface}" stroke-width="20"/>
    <circle cx="150" cy="134" r="13" fill="${colors.primary}"/>
    <path d="M206 40c84 24 104 122 14 168m6-18-6 18 19 4" stroke="${colors.surface}" stroke-width="4"/>
    <path d="M122 30c-22 2-38 12-48 28m-1-16 1 16 15-4" stroke="${colors.primary}" stroke-width="4"/>`),

  climb: picture(`
    <rect width="342" height="240" fill="${colors.sky}"/>
    <path d="M0 132q28-8 57 0t57 0 57 0 57 0 57 0 57 0V240H0Z" fill="${colors.farSea}"/>
    <rect x="164" y="134" width="112" height="24" rx="12" fill="${colors.accent}"/>
    <path d="M180 146h80" stroke="${colors.surface}" stroke-width="2.5"/>
    <path d="M146 140l-38 26-42-6M146 142l-28 38-40 14" stroke="${colors.primary}" stroke-width="13"/>
    <path d="M152 132l32-22" stroke="${colors.accent}" stroke-width="27"/>
    <circle cx="208" cy="88" r="13" fill="${colors.primary}"/>
    <path d="M190 110l36 6 38 16" stroke="${colors.primary}" stroke-width="9"/>
    <path d="M0 156q28-10 57 0t57 0 57 0 57 0 57 0 57 0V240H0Z" fill="${colors.sea}" opacity=".7"/>
    <path d="M48 140l-8-12M62 134l-1-15M76 138l7-12" stroke="${colors.surface}" stroke-width="4"/>
    <path d="M118 92c14-30 46-46 84-44m-11-9 11 9-12 8" stroke="${colors.sea}" stroke-width="3"/>`),
};
