import sharp from "sharp";
import { resolveFromRoot } from "./paths";

const TEAL = "#0b747c";
const AMBER = "#f5a623";
const WHITE = "#ffffff";
const RAY_ANGLES_DEGREES = [-70, -35, 0, 35, 70];
const MARK_WIDTH_UNITS = 148;

interface Icon {
  fileName: string;
  size: number;
  /** The width of the mark as a fraction of `size`. */
  markWidth: number;
  color: string;
  background?: string;
}

const ICONS: Icon[] = [
  { fileName: "icon.png", size: 1024, markWidth: 0.74, color: AMBER, background: TEAL },
  // Android masks an adaptive icon to a circle of 61% of its size.
  { fileName: "adaptive-icon.png", size: 1024, markWidth: 0.5, color: AMBER },
  { fileName: "splash-icon.png", size: 1024, markWidth: 1, color: AMBER },
  { fileName: "notification-icon.png", size: 96, markWidth: 0.92, color: WHITE },
  { fileName: "favicon.png", size: 96, markWidth: 1, color: AMBER },
];

function buildSvg({ size, markWidth, color }: Icon): string {
  const rays = RAY_ANGLES_DEGREES.map(
    (angle) => `<path d="M0-50.5V-69.5" transform="rotate(${angle})" />`,
  );
  const scale = (size * markWidth) / MARK_WIDTH_UNITS;
  // The geometry of components/kit/SunMark.tsx, with the origin at the centre of the sun's base.
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <g transform="translate(${size / 2} ${size / 2}) scale(${scale}) translate(0 39)">
      <path d="M-37 0a37 37 0 0 1 74 0z" fill="${color}" />
      <g stroke="${color}" stroke-width="12" stroke-linecap="round">${rays.join("")}</g>
    </g>
  </svg>`;
}

async function drawIcon(icon: Icon): Promise<void> {
  const image = sharp(Buffer.from(buildSvg(icon)));
  // The App Store rejects an icon with an alpha channel.
  if (icon.background) image.flatten({ background: icon.background });
  await image.png().toFile(resolveFromRoot("assets", icon.fileName));
}

void Promise.all(ICONS.map(drawIcon));
