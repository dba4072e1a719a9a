import sharp from 'sharp';

import { createRandom } from './random.js';
import { SLIDE_DRAWINGS } from './slide-drawings.js';

// The scene is drawn on an 800 × 600 canvas, as seen from the back of the room.
const WALL_COLORS = ['#d3dfcc', '#e9dfc8', '#d2e0ea', '#e3d6e8', '#f0dccb', '#cde5df'];
const UNIFORM_COLORS = ['#f4f6f8', '#7fb2e5', '#3f5c94', '#4f9a78', '#8f4a5a'];
const CLOTHES_COLORS = ['#b8354a', '#1f7a8c', '#d9822b', '#6a4c9c', '#2e7d5b'];
const SKIN_COLORS = ['#a9714b', '#94603f', '#b98259'];
const ACCENT_COLORS = [
  ['#4facfe', '#ffc400'],
  ['#8e6be7', '#43d17b'],
  ['#fa709a', '#ffb13d'],
  ['#21b5a8', '#ff7a59'],
];

function drawWindow(x, curtainColor) {
  return `<g transform="translate(${x} 84)">
    <rect width="116" height="180" fill="#dff2ff"/><circle cx="34" cy="150" r="30" fill="#8fce8a"/>
    <circle cx="80" cy="144" r="36" fill="#74bd74"/>
    <path d="M0 0h116v180H0zM58 0v180M0 66h116" fill="none" stroke="#8a7458" stroke-width="7"/>
    <path d="M-12-8h42q-2 110-26 196h-16z" fill="${curtainColor}" fill-opacity=".8"/>
    <rect x="-20" y="-14" width="156" height="8" rx="4" fill="#5d4a36"/></g>`;
}

function drawClockAndNotices(x, [primary, secondary]) {
  return `<g transform="translate(${x} 0)">
    <circle cx="58" cy="68" r="28" fill="#fff" stroke="#4a4a4a" stroke-width="5"/>
    <path d="M58 50v18l-13-7" fill="none" stroke="#4a4a4a" stroke-width="4" stroke-linecap="round"/>
    <rect y="122" width="116" height="84" rx="4" fill="#c9a172" stroke="#8a7458" stroke-width="5"/>
    <rect x="12" y="134" width="38" height="54" fill="#fff"/><rect x="60" y="134" width="42" height="24" fill="${primary}"/>
    <rect x="64" y="166" width="34" height="28" fill="${secondary}"/></g>`;
}

function drawScreen(x, slideSvg) {
  return `<g transform="translate(${x} 62)">
    <rect x="-4" y="2" width="380" height="216" rx="8" fill-opacity=".12"/>
    <rect x="-7" y="-7" width="374" height="214" rx="6" fill="#33363d"/>
    <svg width="360" height="200"><rect width="360" height="200" fill="#fffffa"/>${slideSvg}</svg>
    <rect x="-18" y="-18" width="396" height="14" rx="7" fill="#f2f2f2"/>
    <rect x="176" y="-62" width="8" height="22" fill="#55585f"/><rect x="142" y="-46" width="76" height="24" rx="7" fill="#6d717a"/></g>`;
}

function drawTeacher(random, { x, direction, outfit }) {
  const skinColor = random.drawItem(SKIN_COLORS);
  const clothesColor = random.drawItem(CLOTHES_COLORS);
  const body =
    outfit === 'sari'
      ? `<circle cx="22" cy="-8" r="13" fill="#241f1f"/><path d="M-30 44q30-24 60 0l16 172h-92z" fill="${clothesColor}"/>
       <path d="M24 36l10 30-72 92 2-36z" fill="#ffd54f" fill-opacity=".85"/>`
      : `<path d="M-28 130h56l-2 86H5l-5-58-5 58h-21z" fill="#3a3f4b"/><path d="M-32 44q32-24 64 0v94h-64z" fill="${clothesColor}"/>`;
  return `<g transform="translate(${x} 204) scale(${direction} 1)" stroke-linecap="round">
    <path d="M-84 30l-44-42" stroke="#5d4a36" stroke-width="4"/>
    <path d="M-26 52l-32 12-26-34M30 54l12 66" fill="none" stroke="${skinColor}" stroke-width="14" stroke-linejoin="round"/>
    <rect x="-8" y="16" width="16" height="22" fill="${skinColor}"/>${body}
    <circle r="26" fill="${skinColor}"/><path d="M-27-2a27 27 0 0 1 54 0q-22-4-32-15-6 11-22 15z" fill="#241f1f"/></g>`;
}

function drawStudent(random, { x, y, scale, uniformColor }) {
  const skinColor = random.drawItem(SKIN_COLORS);
  const hairColor = random.drawItem(['#1f1b1b', '#2b2220', '#17171c']);
  const raisedArm = `<path d="M36 52l20-44 2-52" fill="none" stroke="${skinColor}" stroke-width="15" stroke-linecap="round" stroke-linejoin="round"/>`;
  const braids = `<path d="M-17 18l-5 46M17 18l5 46" stroke="${hairColor}" stroke-width="11" stroke-linecap="round"/>
    <circle cx="-22" cy="62" r="7" fill="#e5484d"/><circle cx="22" cy="62" r="7" fill="#e5484d"/>`;
  return `<g transform="translate(${x} ${y}) scale(${scale})">${random.drawBoolean(0.16) ? raisedArm : ''}
    <rect x="-10" y="18" width="20" height="22" fill="${skinColor}"/>
    <path d="M-48 130V68q0-34 48-34t48 34v62z" fill="${uniformColor}" stroke="#000" stroke-opacity=".14" stroke-width="2"/>
    <ellipse cy="5" rx="33" ry="8" fill="${skinColor}"/><circle r="29" fill="${hairColor}"/>${random.drawBoolean(0.45) ? braids : ''}</g>`;
}

function drawStudentRow(random, { y, scale, studentCount, uniformColor }) {
  const students = Array.from({ length: studentCount }, (_, index) => {
    const x = ((index + 0.5) * 800) / studentCount + random.drawInteger(-14, 14);
    return drawStudent(random, { x, y: y + random.drawInteger(-6, 6), scale, uniformColor });
  });
  return `<rect x="12" y="${y + 46 * scale}" width="776" height="${30 * scale}" rx="6" fill="#c4935c"/>
    ${students.join('')}<rect y="${y + 112 * scale}" width="800" height="${22 * scale}" fill="#7a5636"/>`;
}

function drawScene({ seed, roomSeed, slide, outfit, hasClass }) {
  const random = createRandom(seed);
  const roomRandom = createRandom(`room:${roomSeed}`);
  const accentColors = random.drawItem(ACCENT_COLORS);
  const drawSlide = SLIDE_DRAWINGS[slide] ?? random.drawItem(Object.values(SLIDE_DRAWINGS));
  const uniformColor = roomRandom.drawItem(UNIFORM_COLORS);
  const direction = random.drawItem([1, -1]);
  const people = [
    hasClass
      ? drawTeacher(random, {
          x: 400 + direction * random.drawInteger(228, 250),
          direction,
          outfit,
        })
      : '',
    drawStudentRow(random, { y: 372, scale: 0.72, studentCount: hasClass ? 7 : 0, uniformColor }),
    drawStudentRow(random, { y: 462, scale: 1.08, studentCount: hasClass ? 4 : 0, uniformColor }),
  ];
  return `<rect width="800" height="600" fill="${random.drawItem(WALL_COLORS)}"/>
    <rect y="310" width="800" height="80" fill-opacity=".08"/><rect y="388" width="800" height="212" fill="#9c8a76"/>
    ${drawWindow(342 - direction * 300, roomRandom.drawItem(CLOTHES_COLORS))}
    ${drawClockAndNotices(342 + direction * 322, accentColors)}
    ${drawScreen(220 + random.drawInteger(-14, 14), hasClass ? drawSlide(accentColors) : '')}${people.join('')}`;
}

function drawStamp(stampText) {
  return `<rect y="552" width="800" height="48" fill-opacity=".66"/>
    <text x="20" y="584" font-family="sans-serif" font-size="23" fill="#fff">${stampText}</text>`;
}

/**
 * Draws a fictional classroom and returns it as a 4:3 JPEG. `seed` varies the lesson and `roomSeed`
 * the school; `slide` is a key of `SLIDE_DRAWINGS`, and the teacher's `outfit` is 'sari' or
 * 'shirt'. Without `hasClass`, the room is empty.
 */
export function drawClassroomPicture({
  seed = 1,
  roomSeed = seed,
  slide,
  outfit = 'sari',
  hasClass = true,
  stampText,
  width = 800,
} = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 800 600">
    ${drawScene({ seed, roomSeed, slide, outfit, hasClass })}${stampText ? drawStamp(stampText) : ''}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 70 }).toBuffer();
}
