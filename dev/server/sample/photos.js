import sharp from "sharp";
import { uploadPhoto } from "../../../server/actions/photos/upload.js";
import { DRAWINGS } from "./drawings.js";

export const PROFILE_DRAWINGS = {
    maya: "coffee",
    tomasz: "loaf",
    amara: "roses",
    ines: "cards",
    callum: "sign",
};

/** Uploads one of the drawings as a member's photo, and returns its URL. */
export async function uploadDrawing(context, session, name) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
        ${DRAWINGS[name].join("")}</svg>`;
    const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
    return (await uploadPhoto(context, session, jpeg)).url;
}
