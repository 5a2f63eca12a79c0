export const BRAND = {
  navy: '#173B6C',
  orange: '#F28C28',
  page: '#F4F7FB',
  white: '#FFFFFF',
  ink: '#1E293B',
  muted: '#5F6F85',
};

/** The mark, a board in an open hatch, as SVG paths on a square of 100. */
export const MARK = {
  frame:
    'M26 8h30a8 8 0 0 1 8 8v68a8 8 0 0 1-8 8H26a8 8 0 0 1-8-8V16a8 8 0 0 1 8-8Z' +
    'M27 13a4 4 0 0 0-4 4v66a4 4 0 0 0 4 4h28a4 4 0 0 0 4-4V17a4 4 0 0 0-4-4Z',
  door: 'M68 12l16-7v90l-16-7ZM79 47.5a2.5 2.5 0 0 0 0 5a2.5 2.5 0 0 0 0-5Z',
  board: 'M41 17c11 12 12 37 6 66H35c-6-29-5-54 6-66ZM40 28v48h2V28Z',
};
