import sharp from "sharp";
import { resolveFromRoot } from "./paths";

const TEAL = "#0b747c";
const AMBER = "#f5a623";
const WHITE = "#ffffff";
const RAY_ANGLES_DEGREES = [-72, -36, 0, 36, 72];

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
  { fileName: "splash-icon.png", size: 1024, markWidth: 0.8, color: AMBER },
  { fileName: "notification-icon.png", size: 96, markWidth: 0.92, color: WHITE },
  { fileName: "favicon.png", size: 96, markWidth: 1, color: AMBER },
];

function buildSvg({ size, markWidth, color }: Icon): string {
  const rays = RAY_ANGLES_DEGREES.map(
    (angle) => `<path d="M0-35V-48" transform="rotate(${angle})" />`,
  );
  // The mark is 100 units wide and 52 high, with its origin at the centre of its base.
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <g transform="translate(${size / 2} ${size / 2}) scale(${(size * markWidth) / 100}) translate(0 25)"
       stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-23-2a23 22 0 0 1 46 0z" fill="${color}" stroke-width="4" />
      <g stroke-width="8.5">${rays.join("")}</g>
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
