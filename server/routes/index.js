import { accountRoutes } from "./account.js";
import { authRoutes } from "./auth.js";
import { conversationRoutes } from "./conversations.js";
import { exchangeRoutes } from "./exchanges.js";
import { fontRoutes } from "./fonts.js";
import { healthRoutes } from "./health.js";
import { matchRoutes } from "./matches.js";
import { memberRoutes } from "./members.js";
import { moderationRoutes } from "./moderation.js";
import { noticeRoutes } from "./notices.js";
import { passkeyRoutes } from "./passkeys.js";
import { photoRoutes } from "./photos.js";
import { placeRoutes } from "./places.js";
import { postRoutes } from "./posts.js";
import { responseRoutes } from "./responses.js";
import { safetyRoutes } from "./safety.js";
import { searchRoutes } from "./search.js";

export const ROUTES = [
    // Express tries routes in order, so the busiest come first.
    ...postRoutes,
    ...photoRoutes,
    ...conversationRoutes,
    ...responseRoutes,
    ...matchRoutes,
    ...exchangeRoutes,
    ...memberRoutes,
    ...noticeRoutes,
    ...searchRoutes,
    ...placeRoutes,
    ...authRoutes,
    ...passkeyRoutes,
    ...accountRoutes,
    ...safetyRoutes,
    ...moderationRoutes,
    ...fontRoutes,
    ...healthRoutes,
];
