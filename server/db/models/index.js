import { defineAccounts } from "./accounts.js";
import { defineChat } from "./chat.js";
import { defineDeletion } from "./deletion.js";
import { defineExchanges } from "./exchanges.js";
import { defineMatches } from "./matches.js";
import { defineMembers } from "./members.js";
import { defineNotices } from "./notices.js";
import { definePasskeys } from "./passkeys.js";
import { definePhotos } from "./photos.js";
import { definePosts } from "./posts.js";
import { defineReports } from "./reports.js";
import { defineRequests } from "./requests.js";
import { defineResponses } from "./responses.js";
import { defineSearch } from "./search.js";

/** Models only map columns. Constraints, defaults and indexes are in the migrations. */
export function defineModels(sequelize) {
    // A subject comes after those that it refers to.
    defineAccounts(sequelize);
    definePasskeys(sequelize);
    defineDeletion(sequelize);
    defineRequests(sequelize);
    defineMembers(sequelize);
    definePhotos(sequelize);
    definePosts(sequelize);
    defineResponses(sequelize);
    defineChat(sequelize);
    defineReports(sequelize);
    defineNotices(sequelize);
    defineMatches(sequelize);
    defineExchanges(sequelize);
    defineSearch(sequelize);
    return sequelize.models;
}
