import { standingAt } from "@goodturn/rules/responses";
import { useNow } from "../../hooks/useNow";
import { RESPONSE_STATE_LOOKS } from "../../utils/postKinds";
import { Tag } from "../kit";

export function ResponseStateTag({ response, className }) {
    const { state } = standingAt(response, response.post, useNow());
    return <Tag {...RESPONSE_STATE_LOOKS[state]} className={className} />;
}
