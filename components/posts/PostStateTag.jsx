import { stateAt } from "@goodturn/rules/postLife";
import { POST_STATE_LOOKS } from "../../utils/postKinds";
import { Tag } from "../kit";

export function PostStateTag({ post, now }) {
    return <Tag {...POST_STATE_LOOKS[stateAt(post, now)]} />;
}
