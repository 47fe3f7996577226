import { photoQuerySchema } from "@goodturn/rules/photos";
import { whyNotContribute } from "@goodturn/rules/refusals";
import { readPhoto } from "../actions/photos/read.js";
import { uploadPhoto } from "../actions/photos/upload.js";
import { refuseIf } from "../errors.js";
import { readUpload } from "../http/readUpload.js";

export const photoRoutes = [
    {
        method: "GET",
        path: "/photos/:id",
        access: "session",
        query: photoQuerySchema,
        handle: (context, { session, member, params, query }) =>
            readPhoto(context, { session, member }, { ...params, ...query }),
        reply: (response, jpeg) => response.type("jpeg").end(jpeg),
    },
    {
        method: "POST",
        path: "/photos",
        access: "session",
        status: 201,
        async handle(context, { session, member, request, attempt }) {
            refuseIf(member && whyNotContribute(member));
            return uploadPhoto(context, session, await readUpload(request), attempt);
        },
    },
];
