import { ANY_MEMBER, ANY_SESSION } from "../outcomes.js";

export default [
    {
        route: "POST /geocode",
        example: () => ({ body: { address: "12 High Street, Bristol BS1 2AW", country: "GB" } }),
        outcomes: ANY_SESSION,
    },
    { route: "GET /map/pins", example: () => ({ query: { type: "swap" } }), outcomes: ANY_MEMBER },
];
