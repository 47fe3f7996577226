const HEADER_BYTES = 54;

export const hasTransparency = ({ rgba }) => rgba.some((value, index) => index % 4 === 3 && value < 255);

function writeHeader(bytes, width, height) {
    const header = new DataView(bytes.buffer);
    bytes.set([..."BM"].map((letter) => letter.charCodeAt(0)));
    header.setUint32(2, bytes.length, true);
    header.setUint32(10, HEADER_BYTES, true);
    header.setUint32(14, HEADER_BYTES - 14, true);
    header.setInt32(18, width, true);
    header.setInt32(22, height, true);
    // One plane, of 24 bits a pixel.
    header.setUint16(26, 1, true);
    header.setUint16(28, 24, true);
}

/** Lays pixels over white, as a BMP file: every phone reads one, and it needs no slow compression. */
export function bitmapOnWhite({ width, height, rgba }) {
    const rowBytes = Math.ceil((width * 3) / 4) * 4;
    const bytes = new Uint8Array(HEADER_BYTES + rowBytes * height);
    writeHeader(bytes, width, height);

    // Rows run from the bottom up, and channels from blue to red.
    for (let row = 0; row < height; row += 1) {
        let to = HEADER_BYTES + (height - 1 - row) * rowBytes;
        for (let from = row * width * 4; from < (row + 1) * width * 4; from += 4) {
            for (let channel = 2; channel >= 0; channel -= 1) {
                bytes[to++] = 255 - ((255 - rgba[from + channel]) * rgba[from + 3]) / 255;
            }
        }
    }
    return bytes;
}
