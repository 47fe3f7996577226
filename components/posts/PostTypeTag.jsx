import { POST_KINDS } from "../../utils/postKinds";
import { Tag } from "../kit";

export function PostTypeTag({ type }) {
    const { label, icon, tone } = POST_KINDS[type];
    return <Tag label={label} icon={icon} tone={tone} />;
}
