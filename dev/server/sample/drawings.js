// Scenes for the sample's photos, as SVG on a canvas of 400 × 300.

const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join("");
const at = (x, y, content, { turn = 0, scale = 1 } = {}) =>
    `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${content}</g>`;
const box = (x, y, width, height, fill, radius = 2) =>
    `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const oval = (x, y, rx, ry, fill) => `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
const line = (path, colour, width) =>
    `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;
const shadow = (x, y, width) => oval(x, y, width, width / 8, "#0003");

const room = (wall, ground, horizon) =>
    box(0, 0, 400, 300, wall, 0) +
    shape("M40 0h110l130 300h-110zM170 0h50l130 300h-50z", "#ffffff1c") +
    box(0, horizon, 400, 300, ground, 0) +
    times(4, (plank) => box(0, horizon + plank * (18 + plank * 4), 400, 1.5, "#0002"));

const loaf = (crust) =>
    shadow(6, 30, 72) +
    shape("M-70 14c0-70 140-70 140 0c0 26-140 26-140 0z", crust) +
    oval(-8, -16, 42, 16, "#fff3") +
    times(4, (cut) => line(`M${cut * 25 - 46} 2q2-18 18-28`, "#f8e7c4", 6));

const chair =
    shadow(2, 92, 48) +
    line("M-22 20l-4 62M22 20l4 62", "#a86f3c", 6) +
    line("M-27 16c-18-130 72-130 54 0M-12 14c-14-92 38-92 24 0M-30 24l-8 68M30 24l8 68", "#d9a066", 7) +
    line("M-33 56q33 14 66 0", "#c48a50", 4) +
    oval(0, 24, 38, 12, "#b97c45") +
    oval(0, 19, 38, 12, "#ecc08a");

const root = (colour) =>
    line("M0 0q-4-24-16-36M0 0v-44M0 0q6-22 16-34", "#4d9a4a", 5) +
    shape("M-13 4q13-14 26 0q2 50-11 104q-17-50-15-104z", colour) +
    line("M-11 22h9M4 38h7M-8 56h8", "#0002", 2);

const rose = (colour) =>
    line("M0 0v-100", "#3f7d4e", 3) +
    oval(7, -66, 7, 14, "#5a9c62") +
    oval(0, -106, 18, 17, colour) +
    line("M0-106q6-4 4 4q-12 6-12-6q8-14 19 0q2 14-14 14", "#0003", 1.8);

const carton = (width, height) =>
    box(0, -height, width, height, "#d2a06a") +
    box(width - 16, -height, 16, height, "#0002") +
    box(width / 2 - 17, -height, 18, height * 0.4, "#f0d9b0", 0) +
    box(10, -26, 32, 16, "#fffaf0");

const cup = (colour) =>
    oval(0, 52, 84, 14, colour) +
    line("M54-12c44-6 36 48-8 42", colour, 10) +
    shape("M-60-28h120c0 104-120 104-120 0z", colour) +
    oval(0, -28, 60, 15, colour) +
    oval(0, -28, 52, 10, "#8a5430") +
    oval(0, -28, 22, 4.5, "#f3ddbd") +
    times(3, (wisp) => line(`M${wisp * 24 - 24}-54c-14-16 14-24 0-42`, "#fff9", 4));

const ROSE_COLOURS = ["#f7a8b8", "#e8607d", "#fff1e6", "#f58f84"];
const CARD_COLOURS = ["#e4572e", "#f29e4c", "#f1c453", "#83c167", "#2ca6a4", "#3d7dd8", "#7b5ea7", "#ef8fb4"];

export const DRAWINGS = {
    loaves: [
        room("#2f5d62", "#c79560", 160),
        at(120, 165, loaf("#7a4526")),
        at(285, 170, loaf("#b8712f")),
        at(195, 228, loaf("#d08a3c"), { scale: 1.2 }),
    ],
    loaf: [
        room("#f0dcc0", "#8c5a3a", 170),
        box(40, 205, 320, 48, "#e2b880", 24),
        at(200, 175, loaf("#c27a33"), { scale: 1.8 }),
    ],
    chairs: [room("#7fa99b", "#5c4638", 205), times(3, (index) => at(88 + index * 112, 168, chair))],
    chair: [room("#34506b", "#5c4638", 220), at(200, 145, chair, { scale: 1.4 })],
    roots: [
        room("#e9efd9", "#9a9488", 225),
        shadow(200, 268, 165),
        times(11, (index) =>
            at(78 + index * 24, 92 + ((index * 17) % 28), root(index % 3 === 1 ? "#e6cf9a" : "#f0832a"), {
                turn: index * 4 - 20,
            }),
        ),
        box(62, 176, 276, 90, "#6f4c2c"),
        times(3, (slat) => box(56, 172 + slat * 33, 288, 28, "#cfa16b")),
    ],
    roses: [
        room("#28453f", "#d8cfc4", 235),
        shadow(204, 272, 66),
        times(15, (index) =>
            at(200, 205, rose(ROSE_COLOURS[index % 4]), {
                turn: ((index * 41) % 96) - 46,
                scale: 1.42 - index * 0.04,
            }),
        ),
        shape("M142 176h116l-14 96h-88z", "#aab7bd"),
        line("M142 178h116M150 230h100", "#d7e0e3", 5),
    ],
    cards: [
        box(0, 0, 400, 300, "#f4ede2", 0),
        ...CARD_COLOURS.map((colour, index) =>
            at(200, 250, box(-38, -198, 72, 212, "#0002", 6) + box(-35, -200, 70, 210, colour, 5), {
                turn: index * 15 - 52,
            }),
        ),
    ],
    cartons: [
        room("#4f7cac", "#d9d2c5", 225),
        shadow(200, 262, 160),
        at(60, 260, carton(140, 100)),
        at(205, 260, carton(135, 84)),
        at(84, 158, carton(104, 78)),
        at(224, 174, carton(84, 56)),
    ],
    sign: [
        room("#c96f53", "#a7a39b", 215),
        shadow(200, 276, 96),
        shape("M142 40h116l18 200h-152z", "#22302e"),
        line("M142 40h116M142 40l-22 234M258 40l22 234M124 238h152", "#e0b07a", 9),
        at(198, 128, cup("#fdf6e9"), { scale: 0.56 }),
        line("M160 188h80M172 208h56", "#f1c453", 6),
    ],
    coffee: [room("#d9694a", "#b9553a", 210), at(196, 175, cup("#fdf6e9"), { scale: 1.2 })],
};
