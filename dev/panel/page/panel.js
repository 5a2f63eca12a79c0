const read = async (path) => (await fetch(path)).json();
const { ports, logins, cards, lockers } = await read('setup');

const named = (...values) => values.map((value) => [value, value]);
const inUnits = (unit, ...values) => values.map((value) => [`${value} ${unit}`, value]);

// For each heading: its actions, each with the label and value of its buttons.
const GROUPS = {
  'The phone is at': { standAt: lockers },
  'and this far out': { move: inUnits('m', 35, 240, 420, 540, 1000) },
  'The door': {
    setDoorClosed: [
      ['shut', true],
      ['open', false],
    ],
  },
  'The locker': {
    setBehaviour: named('working', 'lagging', 'jammed', 'unacknowledged', 'silent', 'unplugged'),
  },
  'The flag': { setFlag: named('green', 'yellow', 'red') },
  'The phone’s signal': {
    setOnline: [
      ['connected', true],
      ['cut', false],
    ],
    setAccuracy: [
      ['good GPS', 8],
      ['weak GPS', 150],
    ],
  },
  'A real phone’s position comes from': {
    setOwnGps: [
      ['this panel', false],
      ['its own GPS', true],
    ],
  },
  'Ben, whom the operator watches': {
    setOtherRenter: [
      ['rests', 'resting'],
      ['goes out, drifts and comes back', 'trip'],
      ['has a dead phone', 'dead'],
    ],
  },
  'Skip ahead': { skipMinutes: inUnits('min', 1, 5, 15, 60) },
  'Start over': { bookAgain: [['Give Ana a new booking, from now', null]] },
};

function element(tag, ...children) {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

const fill = (id, children) => document.getElementById(id).replaceChildren(...children);
const buttons = [];

function button(action, [label, value]) {
  const made = element('button', label);
  made.onclick = async () => {
    const response = await fetch(`actions/${action}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ value }),
    });
    fill('problem', [await response.text()]);
  };
  buttons.push({ made, action, value });
  return made;
}

const line = (strong, rest) => element('p', element('b', strong), ` ${rest}`);
const CARD_NOTES = { paid: 'pays', declined: 'is declined', bankCheck: 'needs 3-D Secure' };

document.querySelector('iframe').src =
  `//${location.hostname}:${ports.metro}/preview.html?api=${ports.api}&panel=${ports.panel}`;
fill(
  'logins',
  Object.entries(logins).map(([email, note]) => line(email, note)),
);
fill(
  'cards',
  Object.entries(cards).map(([kind, number]) => line(number, CARD_NOTES[kind])),
);
fill(
  'controls',
  Object.entries(GROUPS).flatMap(([heading, actions]) => [
    element('h2', heading),
    ...Object.entries(actions).flatMap(([action, choices]) =>
      choices.map((choice) => button(action, choice)),
    ),
  ]),
);

let mailsShown;
setInterval(async () => {
  const { values, mails } = await read('state');
  for (const { made, action, value } of buttons) made.ariaPressed = values[action] === value;

  // Redrawing would undo the selection of a code that is being copied.
  if (JSON.stringify(mails) === mailsShown) return;
  mailsShown = JSON.stringify(mails);
  fill(
    'mails',
    mails.map(({ to, text }) => element('pre', element('b', `To ${to}\n`), text)),
  );
}, 500);
