// Draws the launcher icons into apps/mobile/assets. Run it after changing the mark or an accent.
import { join } from "node:path";
import sharp from "sharp";
import { appMarkDrawing } from "../apps/mobile/src/ui/app-mark-drawing";
import { ACCENTS, type Accent } from "../apps/mobile/src/ui/theme";
import { MOBILE_DIR } from "./lib/expo";

/** Android crops an adaptive icon to its middle two thirds. */
const ADAPTIVE_VIEW = "-32 -32 164 164";

function svgOf(accent: Accent, { isForeground = false, cornerRadius = 0 } = {}): Buffer {
  const { ground, blocks } = appMarkDrawing(accent);
  const square = { width: 100, height: 100, rx: cornerRadius, fill: ground };
  const shapes = (isForeground ? blocks : [square, ...blocks]).map((shape) => {
    const attributes = Object.entries(shape).map(([name, value]) => `${name}="${value}"`);
    return `<rect ${attributes.join(" ")}/>`;
  });
  const view = isForeground ? ADAPTIVE_VIEW : "0 0 100 100";
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${view}">${shapes.join("")}</svg>`,
  );
}

const asset = (name: string): string => join(MOBILE_DIR, "assets", `${name}.png`);

for (const accent of Object.keys(ACCENTS) as Accent[]) {
  // The App Store refuses an icon that has an alpha channel.
  await sharp(svgOf(accent))
    .removeAlpha()
    .toFile(asset(`icon-${accent}`));
  await sharp(svgOf(accent, { isForeground: true })).toFile(asset(`foreground-${accent}`));
  await sharp(svgOf(accent, { cornerRadius: 23 }))
    .resize(96)
    .toFile(join(MOBILE_DIR, "public", `icon-${accent}.png`));
}

// Android shows only the outline of a notification's icon.
await sharp(
  await sharp(svgOf("amber", { isForeground: true }))
    .trim()
    .toBuffer(),
)
  .resize(96)
  .linear(0, 255)
  .toFile(asset("notification"));
