// Lesson slides as SVG fragments, each on a 360 × 200 canvas.

function drawTextLines(x, widths) {
  return widths
    .map(
      (width, index) =>
        `<rect x="${x}" y="${62 + index * 30}" width="${width}" height="13" rx="6.5" fill="#9aa0ac"/>`,
    )
    .join('');
}

function drawPieChart([primary, secondary]) {
  return `<circle cx="100" cy="100" r="64" fill="${primary}"/>
    <path d="M106 94V30a64 64 0 0 1 64 64z" fill="${secondary}"/>
    <path d="M100 36v64h64M100 100l-45 45" stroke="#fff" stroke-width="5" fill="none"/>
    ${drawTextLines(200, [124, 92, 112])}`;
}

function drawBarChart([primary, secondary]) {
  const bars = [54, 96, 74, 128].map(
    (height, index) =>
      `<rect x="${44 + index * 38}" y="${166 - height}" width="28" height="${height}" rx="4" fill="${index % 2 ? secondary : primary}"/>`,
  );
  return `${bars.join('')}<path d="M32 30v138h170" stroke="#555" stroke-width="4" fill="none"/>
    ${drawTextLines(226, [100, 70, 88])}`;
}

function drawTriangle([primary, secondary]) {
  return `<path d="M44 164V36l150 128z" fill="${secondary}" stroke="${primary}" stroke-width="7" stroke-linejoin="round"/>
    <path d="M44 138h26v26" stroke="${primary}" stroke-width="5" fill="none"/>${drawTextLines(214, [110, 76, 96])}`;
}

function drawAtom([primary, secondary]) {
  const orbits = [0, 60, 120].map(
    (angle) =>
      `<g transform="rotate(${angle} 106 100)"><ellipse cx="106" cy="100" rx="74" ry="27" fill="none" stroke="${primary}" stroke-width="5"/><circle cx="180" cy="100" r="8" fill="${secondary}"/></g>`,
  );
  return `${orbits.join('')}<circle cx="106" cy="100" r="15" fill="${secondary}"/>${drawTextLines(214, [110, 84, 100])}`;
}

function drawSolarSystem() {
  const planets = [
    [96, -22, 8, '#c9a27e'],
    [146, 16, 13, '#4facfe'],
    [200, -12, 10, '#f4714f'],
    [262, 8, 22, '#f0c987'],
  ].map(
    ([radius, angle, size, color]) =>
      `<circle cx="40" cy="100" r="${radius}" fill="none" stroke="#46528c" stroke-width="2"/><circle cx="${40 + radius}" cy="100" r="${size}" fill="${color}" transform="rotate(${angle} 40 100)"/>`,
  );
  return `<rect width="360" height="200" fill="#1c2450"/>${planets.join('')}<circle cx="40" cy="100" r="58" fill="#ffc933"/>`;
}

function drawPlant() {
  return `<rect width="360" height="200" fill="#eaf7ff"/><circle cx="44" cy="42" r="24" fill="#ffc933"/>
    <rect y="168" width="360" height="32" fill="#9a6b47"/><path d="M126 170V78" stroke="#3d8f45" stroke-width="8"/>
    <path d="M126 132c-44 0-58-26-58-48 40 0 58 20 58 48zM126 102c42 0 60-30 60-56-42 0-60 26-60 56z" fill="#54b85c"/>
    ${drawTextLines(220, [108, 78, 96])}`;
}

function drawRiver() {
  return `<rect width="360" height="200" fill="#d5efff"/><circle cx="290" cy="52" r="26" fill="#ff8a4c"/>
    <path d="M0 118q70-56 150-14t210-6v40H0z" fill="#62b866"/><rect y="130" width="360" height="70" fill="#4facfe"/>
    <path d="M84 150q66 14 132 0-22 30-66 30t-66-30z" fill="#5d4030"/><path d="M150 152V58q54 40 44 86z" fill="#fff6dc"/>
    <path d="M250 164h56M24 178h40" stroke="#fff" stroke-width="4" stroke-linecap="round"/>`;
}

function drawWordCards([primary, secondary]) {
  const cards = [primary, secondary, '#54b85c'].map(
    (color, index) =>
      `<rect x="${34 + index * 102}" y="34" width="88" height="96" rx="14" fill="${color}"/>
      <text x="${78 + index * 102}" y="103" font-family="sans-serif" font-size="58" font-weight="bold" text-anchor="middle" fill="#fff">${'ABC'[index]}</text>
      <rect x="${44 + index * 102}" y="150" width="68" height="13" rx="6.5" fill="#9aa0ac"/>`,
  );
  return cards.join('');
}

function drawNetwork([primary, secondary]) {
  const computers = [70, 180, 290].map(
    (x) =>
      `<path d="M180 56L${x} 126" stroke="#9aa0ac" stroke-width="4"/><rect x="${x - 34}" y="116" width="68" height="46" rx="6" fill="${primary}" stroke="#444" stroke-width="4"/><rect x="${x - 20}" y="168" width="40" height="7" rx="3" fill="#444"/>`,
  );
  return `${computers.join('')}<circle cx="180" cy="54" r="30" fill="${secondary}"/>`;
}

/** Each function takes two accent colours and returns the slide's SVG. */
export const SLIDE_DRAWINGS = {
  pieChart: drawPieChart,
  barChart: drawBarChart,
  triangle: drawTriangle,
  atom: drawAtom,
  solarSystem: drawSolarSystem,
  plant: drawPlant,
  river: drawRiver,
  wordCards: drawWordCards,
  network: drawNetwork,
};
