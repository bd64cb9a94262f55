type Rgb = [red: number, green: number, blue: number];

const LUT_SIZE = 33;
/** HDR reference white (ITU-R BT.2408). Linear values below are multiples of it. */
const REFERENCE_WHITE_NITS = 203;
const PEAK_NITS = 1000;
/** Linear values up to the knee are unchanged. */
const KNEE = 0.3;

/** Linear BT.2020 to linear BT.709 (ITU-R BT.2407). */
const GAMUT_MATRIX: [Rgb, Rgb, Rgb] = [
  [1.6605, -0.5876, -0.0728],
  [-0.1246, 1.1329, -0.0083],
  [-0.0182, -0.1006, 1.1187],
];

/** The HLG EOTF of ITU-R BT.2100, with the system gamma applied to each channel. */
function convertHlgToNits(signal: number): number {
  const sceneLight =
    signal <= 0.5
      ? signal ** 2 / 3
      : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
  return PEAK_NITS * sceneLight ** 1.2;
}

/** The PQ EOTF of ITU-R BT.2100. */
function convertPqToNits(signal: number): number {
  const power = signal ** (1 / 78.84375);
  const ratio = Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power);
  return 10_000 * ratio ** (1 / 0.1593017578125);
}

/** Keyed by ffmpeg's name of the transfer function. Phones' Dolby Vision has an HLG base layer. */
const EOTF_BY_TRANSFER = { 'arib-std-b67': convertHlgToNits, smpte2084: convertPqToNits };
type HdrTransfer = keyof typeof EOTF_BY_TRANSFER;

export function isHdrTransfer(transfer: string): transfer is HdrTransfer {
  return Object.hasOwn(EOTF_BY_TRANSFER, transfer);
}

/** A Möbius curve that leaves KNEE with slope 1 and reaches 1 at PEAK_NITS. */
function compressHighlight(value: number): number {
  const excess = value - KNEE;
  const curvature = 1 / (1 - KNEE) - 1 / (PEAK_NITS / REFERENCE_WHITE_NITS - KNEE);
  return KNEE + excess / (1 + curvature * excess);
}

/** Maps linear BT.2020 light to a BT.709 signal. One factor for all channels preserves hue. */
function toneMapColor([red, green, blue]: Rgb): number[] {
  const channels = GAMUT_MATRIX.map((row) =>
    Math.max(0, row[0] * red + row[1] * green + row[2] * blue),
  );
  const brightest = Math.max(...channels);
  const factor = brightest > KNEE ? compressHighlight(brightest) / brightest : 1;
  return channels.map((channel) => Math.min(1, channel * factor) ** (1 / 2.4));
}

function buildLut(transfer: HdrTransfer): string {
  const levels = Array.from(
    { length: LUT_SIZE },
    (_, index) => EOTF_BY_TRANSFER[transfer](index / (LUT_SIZE - 1)) / REFERENCE_WHITE_NITS,
  );
  const lines = [`LUT_3D_SIZE ${LUT_SIZE}`];
  for (const blue of levels) {
    for (const green of levels) {
      for (const red of levels) {
        const color = toneMapColor([red, green, blue]);
        lines.push(color.map((channel) => channel.toFixed(4)).join(' '));
      }
    }
  }
  return `${lines.join('\n')}\n`;
}

const lutByTransfer: Partial<Record<HdrTransfer, string>> = {};

/** Returns a .cube table for the lut3d filter, which unlike zscale is in every ffmpeg build. */
export function getToneMappingLut(transfer: HdrTransfer): string {
  return (lutByTransfer[transfer] ??= buildLut(transfer));
}
