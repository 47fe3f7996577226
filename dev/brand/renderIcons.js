// Redraws the icons in assets/ from the mark: node dev/brand/renderIcons.js
const path = require("node:path");
const sharp = require("sharp");
const { expo } = require("../../app.json");
const mark = require("../../assets/mark.json");

const BLUE = expo.android.adaptiveIcon.backgroundColor;

const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;

const glyph = (scale) =>
    `<path d="${mark.path}" transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none"
        stroke="white" stroke-width="${mark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;

const draw = (shapes) =>
    sharp(Buffer.from(`<svg width="1024" height="1024" viewBox="0 0 100 100">${shapes}</svg>`));

const asset = (name) => path.join(__dirname, "../../assets", name);

// The App Store refuses transparency, and Android's launchers crop to the middle two thirds.
draw(tile(0) + glyph(0.88))
    .removeAlpha()
    .toFile(asset("icon.png"));
draw(glyph(0.58)).toFile(asset("adaptive-icon.png"));
draw(tile(30) + glyph(0.88)).toFile(asset("splash.png"));
