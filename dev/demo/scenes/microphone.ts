import {
  addColorStops,
  applyOpacity,
  computeEnergy,
  drawGlow,
  fillEllipse,
  fillRectangle,
  type SceneRenderer,
} from './scene';

const GRILLE_RADIUS = 92;
const GRILLE_Y = -50;
const MESH_SPACING = 11;
const RIPPLE_DURATION_MS = 1600;

export const drawMicrophone: SceneRenderer = ({ context, notes, timeMs, lightColor }) => {
  const vocalNotes = notes.filter((note) => note.voice === 'vocal');
  drawGlow(context, lightColor, 0.3 + 0.55 * computeEnergy(vocalNotes, timeMs, 600), [
    0,
    GRILLE_Y,
    260,
  ]);
  for (const { atMs } of vocalNotes) {
    const progress = (timeMs - atMs) / RIPPLE_DURATION_MS;
    if (progress < 0 || progress > 1) continue;
    context.strokeStyle = applyOpacity('#ffe4f3', 0.7 * (1 - progress));
    context.lineWidth = 4;
    context.beginPath();
    context.arc(0, GRILLE_Y, GRILLE_RADIUS + 190 * Math.sqrt(progress), 0, 2 * Math.PI);
    context.stroke();
  }

  const body = addColorStops(context.createLinearGradient(-50, 0, 50, 0), [
    '#09090b',
    '#1f1f23',
    '#52525b',
    '#18181b',
  ]);
  fillRectangle(context, body, [-12, 300, 24, 400]);
  fillRectangle(context, body, [-44, 10, 88, 330, 30]);
  fillRectangle(context, '#71717a', [-54, 22, 108, 30, 8]);

  const grille = addColorStops(
    context.createRadialGradient(32, GRILLE_Y - 38, 4, 0, GRILLE_Y, GRILLE_RADIUS),
    ['#fafafa', '#a1a1aa', '#34343a'],
  );
  fillEllipse(context, grille, [0, GRILLE_Y, GRILLE_RADIUS]);
  context.save();
  context.clip();
  context.translate(0, GRILLE_Y);
  context.rotate(Math.PI / 4);
  for (let offset = -GRILLE_RADIUS; offset < GRILLE_RADIUS; offset += MESH_SPACING) {
    fillRectangle(context, '#00000066', [offset, -GRILLE_RADIUS, 3, 2 * GRILLE_RADIUS]);
    fillRectangle(context, '#00000066', [-GRILLE_RADIUS, offset, 2 * GRILLE_RADIUS, 3]);
  }
  context.restore();
  fillRectangle(context, grille, [-GRILLE_RADIUS - 3, GRILLE_Y - 7, 2 * GRILLE_RADIUS + 6, 14, 6]);
};
