// Each drawing is a list of [path, fill] pairs in a 200 × 150 box, outlined from back to front.

function drawCircle(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function drawBox(x, y, width, height, radius = 6) {
  const corner = `a${radius} ${radius} 0 0 1`;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  return [
    `M${x + radius} ${y}h${innerWidth}${corner} ${radius} ${radius}`,
    `v${innerHeight}${corner} ${-radius} ${radius}`,
    `h${-innerWidth}${corner} ${-radius} ${-radius}`,
    `v${-innerHeight}${corner} ${radius} ${-radius}z`,
  ].join('');
}

function drawPerson(x, y, fill) {
  return [
    [`M${x - 20} ${y + 42}v-6a20 20 0 0 1 40 0v6z`, fill],
    [drawCircle(x, y, 13), 'skin'],
    [`M${x - 13} ${y - 1}a13 13 0 0 1 26 0q-10 -1 -15 -7q-3 5 -11 7z`, 'ink'],
  ];
}

function drawPhoto(x, y) {
  return [
    [drawBox(x, y, 56, 46), 'paper'],
    [`M${x + 8} ${y + 37}l13-16 9 10 6-6 12 12z`, 'green'],
    [drawCircle(x + 41, y + 14, 5), 'yellow'],
  ];
}

const PHONE = [
  [drawBox(66, 18, 64, 114, 12), 'paper'],
  [drawBox(76, 36, 44, 34), 'cream'],
  ['M82 64l10-12 7 8 5-5 9 9z', 'green'],
  ['M91 27h14M77 84h36M77 96h24'],
];

export const BACKDROP_PATH = 'M100 6c42-2 80 22 82 64s-28 74-80 74S16 122 18 78 58 8 100 6z';

export const SPARKLES_PATH = 'M18 26v12M12 32h12M184 112v10M179 117h10M176 20v.1M14 116v.1';

export const DRAWINGS = {
  archive: [
    ...drawPhoto(72, 22),
    [drawBox(52, 70, 96, 58), 'cream'],
    [drawBox(44, 58, 112, 20), 'yellow'],
    [drawBox(84, 92, 32, 12), 'paper'],
  ],
  camera: [
    ['M76 46l7-14h34l7 14z', 'cream'],
    [drawBox(42, 44, 116, 76, 14), 'yellow'],
    [drawCircle(100, 82, 26), 'paper'],
    [drawCircle(100, 82, 14), 'blue'],
    [drawCircle(141, 60, 4), 'pink'],
  ],
  classroom: [
    [drawBox(44, 20, 112, 66), 'paper'],
    [drawCircle(77, 52, 18), 'blue'],
    ['M77 52V34a18 18 0 0 1 18 18z', 'yellow'],
    ['M108 40h34M108 52h24M108 64h30'],
    ...drawPerson(74, 92, 'yellow'),
    ...drawPerson(126, 92, 'pink'),
  ],
  error: [
    ['M100 100v16M82 130l18-14 18 14'],
    [drawBox(44, 26, 112, 76, 10), 'paper'],
    ['M100 40l28 48H72z', 'yellow'],
    ['M100 58v13M100 79v.1'],
  ],
  location: [
    ['M40 82l40-12 40 12 40-12v48l-40 12-40-12-40 12z', 'paper'],
    ['M80 70l40 12v48l-40-12z', 'green'],
    ['M100 18a26 26 0 0 1 26 26c0 22-26 54-26 54S74 66 74 44a26 26 0 0 1 26-26z', 'yellow'],
    [drawCircle(100, 44, 10), 'paper'],
  ],
  locked: [
    ['M72 68V50a28 28 0 0 1 56 0v18h-13V50a15 15 0 0 0-30 0v18z', 'paper'],
    [drawBox(58, 66, 84, 62, 12), 'yellow'],
    [drawCircle(100, 91, 7), 'ink'],
    ['M100 96v14'],
  ],
  offline: [
    ['M64 104a24 24 0 0 1-2-48 34 34 0 0 1 66-6 27 27 0 0 1 6 54z', 'paper'],
    [drawCircle(100, 104, 24), 'yellow'],
    ['M91 95l18 18M109 95l-18 18'],
  ],
  outbox: [
    ['M46 100l14-24h80l14 24z', 'cream'],
    ['M46 100h32l6 10h32l6-10h32v22a6 6 0 0 1-6 6H52a6 6 0 0 1-6-6z', 'yellow'],
    ['M72 42l66-24-22 48-16-14z', 'paper'],
    ['M138 18l-38 34-4 14-6-18z', 'blue'],
  ],
  queued: [...PHONE, [drawCircle(132, 104, 25), 'yellow'], ['M132 90v15l10 7']],
  school: [
    [drawBox(38, 76, 124, 50, 3), 'paper'],
    ['M100 40V16'],
    ['M100 16h22v14h-22z', 'green'],
    ['M74 126V62l26-22 26 22v64z', 'yellow'],
    ['M90 126v-18a10 10 0 0 1 20 0v18z', 'paper'],
    [drawCircle(100, 72, 9), 'paper'],
    [drawBox(49, 90, 14, 16, 2), 'blue'],
    [drawBox(137, 90, 14, 16, 2), 'blue'],
  ],
  search: [
    [drawBox(52, 22, 76, 100, 8), 'paper'],
    ['M66 42h46M66 56h30M66 70h18'],
    ['M134 104l8-8 22 22a6 6 0 0 1-8 8z', 'pink'],
    [drawCircle(120, 82, 28), 'yellow'],
    [drawCircle(120, 82, 18), 'paper'],
  ],
  sent: [...PHONE, [drawCircle(132, 104, 25), 'green'], ['M121 105l8 8 15-17']],
  spreadsheet: [
    [drawBox(44, 26, 104, 92, 8), 'paper'],
    ['M44 48V34a8 8 0 0 1 8-8h88a8 8 0 0 1 8 8v14z', 'green'],
    ['M44 71h104M44 94h104M78 26v92M113 26v92'],
    [drawCircle(142, 108, 23), 'yellow'],
    ['M142 119V98M133 106l9-9 9 9'],
  ],
  users: [
    ...drawPerson(62, 54, 'blue'),
    ...drawPerson(138, 54, 'pink'),
    ...drawPerson(100, 76, 'yellow'),
  ],
};
