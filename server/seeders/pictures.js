// The demo's photos, drawn in code: a surface with its fault, and the same view after the repair.

const sharp = require("sharp");

const { Chance } = require("./Chance");

const [WIDTH, HEIGHT] = [960, 720];
const PAINTS = ["#ece7dd", "#e3e6e4", "#f0e9dc", "#dfe2e6"];
const TILES = ["#d9cfbf", "#b9bcbc", "#e6e1d6", "#9fa5a3"];
const TIMBERS = ["#a87c52", "#8a6444", "#c4a27a", "#6f5340"];

const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join("");
const box = (x, y, width, height, fill, more = "") =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;
const oval = (x, y, across, down, fill, more = "") =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}" ${more}/>`;
const stroke = (path, colour, width, more = "") =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" ${more}/>`;
const backdrop = (fill) => box(-200, -200, WIDTH + 400, HEIGHT + 400, fill);

/** Owners mark a fault with painter's tape before they photograph it. */
const tape = (x, y) => box(x, y, 110, 44, "#3b82c4", `transform="rotate(-12 ${x} ${y})"`);

function crack(chance, x, y, length) {
  const jags = times(length / 14, () => `l${chance.between(4, 24)} ${chance.between(-8, 22)}`);
  return stroke(`M${x} ${y}${jags}`, "#3d362e", 4, 'stroke-linejoin="round"');
}

function tiling(chance, size) {
  const colour = chance.pick(TILES);
  const tile = (index) => {
    const [x, y] = [(index % 8) * size - 110, Math.floor(index / 8) * size - 90];
    const veins = `M${x + 20} ${y + chance.between(30, 150)}q60 ${chance.between(-30, 50)} 150 20`;
    return (
      box(x, y, size - 6, size - 6, colour, `opacity="${chance.between(0.9, 1)}"`) +
      stroke(veins, "#fff", 3, 'opacity=".22"')
    );
  };
  return backdrop("#7d766b") + times(48, tile);
}

function timber(chance, x, width) {
  const grain = () =>
    `M${x + chance.between(12, width - 12)} -60q${chance.between(-20, 20)} 400 0 840`;
  return (
    box(x, -60, width, 840, chance.pick(TIMBERS)) +
    times(width / 14, () => stroke(grain(), "#3b2614", chance.between(1, 3), 'opacity=".16"'))
  );
}

const paintedWall = (chance) =>
  backdrop(chance.pick(PAINTS)) +
  box(-200, 610, 1400, 50, "#faf8f3", 'stroke="#c9c2b4" stroke-width="2"') +
  box(-200, 660, 1400, 260, chance.pick(TIMBERS));

const blot = (x, y, across, down, fill) =>
  oval(
    x,
    y,
    across,
    down,
    fill,
    `fill-opacity=".3" stroke="${fill}" stroke-opacity=".55" stroke-width="5" filter="url(#ragged)"`,
  );

// Each scene gives [what is always there, what only the before photo shows].
const SCENES = {
  tile: (chance) => [
    tiling(chance, 300),
    crack(chance, 200, 230, 280) + crack(chance, 300, 280, 130) + tape(520, 250),
  ],
  crack: (chance) => [
    paintedWall(chance),
    crack(chance, 170, 120, 600) + crack(chance, 400, 230, 150) + tape(600, 220),
  ],
  stain: (chance) => [
    backdrop(chance.pick(PAINTS)) +
      box(-200, 590, 1400, 330, "#cfc8ba") +
      oval(770, 170, 70, 52, "#fffdf2", 'stroke="#bdb8ad" stroke-width="10"'),
    blot(390, 390, chance.between(200, 260), 150, "#a9813f") + blot(370, 410, 110, 70, "#8a6428"),
  ],
  door: (chance) => [
    backdrop(chance.pick(PAINTS)) +
      box(632, -60, 80, 840, "#4b3726") +
      timber(chance, -60, 700) +
      oval(540, 330, 40, 40, "#b8bcc0", 'stroke="#7f858b" stroke-width="3"') +
      box(350, 316, 205, 28, "#d3d6d9", 'rx="14" stroke="#7f858b" stroke-width="3"') +
      oval(540, 440, 26, 26, "#b8bcc0"),
    times(5, () =>
      stroke(
        `M${chance.between(150, 260)} ${chance.between(420, 500)}l220 ${chance.between(60, 130)}`,
        "#f1e3c8",
        4,
      ),
    ) +
      `<path d="M640 -60h22l-14 840h-8z" fill="#120d08"/>` +
      tape(170, 370),
  ],
  window: (chance) => [
    backdrop(chance.pick(PAINTS)) +
      box(110, -60, 760, 600, "#b5d6ea") +
      times(7, (index) =>
        box(125 + index * 105, chance.between(170, 380), 86, 160 + 210, "#93a9b8"),
      ) +
      box(-200, 540, 1400, 400, "#e9e4da") +
      stroke("M110 -60V540H870V-60M490 -60V540", "#3f444a", 34) +
      box(500, 250, 20, 110, "#c3c7cb", 'rx="8"'),
    crack(chance, 150, 130, 280) + blot(300, 610, 170, 42, "#8f7a52") + tape(560, 420),
  ],
  socket: (chance) => [
    paintedWall(chance) +
      box(270, 210, 420, 240, "#fbfbf8", 'rx="14" stroke="#bdb9b0" stroke-width="4"') +
      times(2, (index) => {
        const x = 375 + index * 210;
        return (
          box(x - 20, 232, 40, 54, "#efefea", 'rx="4" stroke="#bdb9b0" stroke-width="2"') +
          box(x - 8, 310, 16, 38, "#26272b") +
          box(x - 56, 380, 36, 16, "#26272b") +
          box(x + 20, 380, 36, 16, "#26272b")
        );
      }),
    `<path d="M276 210l400 -20 12 26z" fill="#3d362e"/>` +
      crack(chance, 440, 212, 110) +
      tape(700, 470),
  ],
  tap: (chance) => [
    tiling(chance, 190) +
      box(-200, 500, 1400, 420, "#55595c") +
      oval(480, 640, 340, 120, "#fbfbf8", 'stroke="#bdb9b0" stroke-width="8"') +
      oval(480, 660, 34, 14, "#7f858b") +
      stroke("M620 520V270q0 -90 -75 -90t-75 90v30", "#7f858b", 42) +
      stroke("M620 520V270q0 -90 -75 -90t-75 90v30", "#d3d6d9", 32) +
      box(630, 400, 110, 22, "#d3d6d9", 'rx="11" stroke="#7f858b" stroke-width="4"'),
    times(4, (index) => oval(470, 345 + index * 72, 9, 17, "#6fb1d8")) + tape(220, 300),
  ],
  aircon: (chance) => [
    backdrop(chance.pick(PAINTS)) +
      box(130, 140, 700, 250, "#fbfbf8", 'rx="36" stroke="#bdb9b0" stroke-width="4"') +
      box(170, 320, 620, 36, "#4a4e52", 'rx="10"') +
      stroke("M170 338H790", "#e4e4df", 10) +
      oval(760, 280, 7, 7, "#4caf7d"),
    blot(640, 530, 60, 130, "#8f7a52") + tape(250, 460),
  ],
  ponding: (chance) => [
    tiling(chance, 190) +
      box(660, 470, 150, 150, "#c3c7cb", 'stroke="#7f858b" stroke-width="5"') +
      times(5, (index) => box(682, 492 + index * 23, 106, 11, "#33373b", 'rx="5"')),
    blot(370, 320, chance.between(220, 280), 150, "#38586b") +
      oval(320, 270, 90, 14, "#fff", 'opacity=".4"'),
  ],
  cabinet: (chance) => [
    timber(chance, -60, 1080) +
      stroke("M480 170V780M-60 170H1020", "#2a1d12", 7) +
      box(-60, -60, 1080, 190, "#ecebe7") +
      times(2, (index) => box(415 + index * 112, 240, 18, 190, "#d3d6d9", 'rx="9"')),
    `<path d="M484 174l520 0 0 30z" fill="#1a120b"/>` +
      oval(250, 480, 46, 24, "#ead9b9", 'filter="url(#ragged)"') +
      tape(150, 570),
  ],
};

// The first pattern that a defect's wording matches chooses its scene.
const SCENE_WORDS = [
  [/aircon|condenser|insulation|exhaust/i, "aircon"],
  [/\btap\b|water flow|hot water|basin|sink|toilet|shower/i, "tap"],
  [/pond|drain|trap|choke/i, "ponding"],
  [/seep|leak|stain|damp|ceiling|mould/i, "stain"],
  [/window|glass|glazing/i, "window"],
  [/cabinet|wardrobe|drawer|counter|component/i, "cabinet"],
  [/door|lock|hinge/i, "door"],
  [/socket|switch|light|M&E/i, "socket"],
  [/tile|floor|grout|lippage/i, "tile"],
];

const sceneFor = (wording) => SCENE_WORDS.find(([words]) => words.test(wording))?.[1] ?? "crack";

/** Where each scene's fault is. */
const FAULTS = {
  tile: [0.36, 0.42],
  crack: [0.45, 0.38],
  stain: [0.4, 0.55],
  door: [0.33, 0.7],
  window: [0.31, 0.82],
  socket: [0.56, 0.3],
  tap: [0.49, 0.62],
  aircon: [0.67, 0.72],
  ponding: [0.38, 0.44],
  cabinet: [0.26, 0.67],
};

/** A "ring" round a scene's fault, or an "arrow" to it. */
function markOn(scene, kind) {
  const [x, y] = FAULTS[scene];
  const from = { x: x < 0.5 ? 0.75 : 0.25, y: y < 0.5 ? 0.75 : 0.3 };
  return { kind, x, y, ...(kind === "arrow" && { from }) };
}

const render = (drawing, width, height) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${drawing}</svg>`,
    ),
  )
    .png({ compressionLevel: 1 })
    .toBuffer();

/** One `view` (any number) of a scene, in the "before" or "after" phase, as a PNG. */
function drawPhoto(scene, view, phase) {
  const chance = new Chance(`${scene} ${view}`);
  const [surface, fault] = SCENES[scene](chance);
  const drawing = `
    <filter id="ragged" x="-40%" y="-80%" width="180%" height="260%">
      <feTurbulence type="fractalNoise" baseFrequency=".014" numOctaves="3" seed="${view}"/>
      <feDisplacementMap in="SourceGraphic" scale="110" xChannelSelector="R" yChannelSelector="G"/>
    </filter>
    <radialGradient id="light" cx="${chance.between(0.3, 0.7)}" cy=".3" r=".9">
      <stop stop-color="#fff" stop-opacity=".12"/><stop offset="1" stop-opacity=".3"/>
    </radialGradient>
    <g transform="rotate(${chance.between(-4, 4)} 480 360)">${surface}${phase === "before" ? fault : ""}</g>
    ${box(0, 0, WIDTH, HEIGHT, "url(#light)")}`;
  return render(drawing, WIDTH, HEIGHT);
}

/** A scrawl in ink on white, as a PNG. */
function drawSignature() {
  const chance = new Chance("signature");
  const loops = times(
    9,
    () => `c40 ${chance.between(-130, -30)} -30 ${chance.between(-60, 60)} 50 0`,
  );
  return render(backdrop("#fff") + stroke(`M70 150${loops}`, "#16213e", 3), 600, 240);
}

module.exports = { SCENE_NAMES: Object.keys(SCENES), sceneFor, markOn, drawPhoto, drawSignature };
