import { END_REASON_LABELS, standingAt } from "@goodturn/rules/responses";
import { useNow } from "../../hooks/useNow";
import { RESPONSE_STATE_LOOKS } from "../../utils/postKinds";
import { Tag } from "../kit";

export function ResponseStateTag({ response }) {
    const { state, endReason } = standingAt(response, response.post, useNow());
    const label = END_REASON_LABELS[endReason];
    const look = label ? { ...RESPONSE_STATE_LOOKS.ended, label } : RESPONSE_STATE_LOOKS[state];
    return <Tag {...look} />;
}
