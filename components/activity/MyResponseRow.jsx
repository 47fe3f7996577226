import { useMember } from "../../hooks/useMember";
import { formatAge } from "../../utils/format";
import { describeProgress } from "../../utils/responseWording";
import { Text } from "../kit";
import { ActivityRow } from "./ActivityRow";

/** Leads to the chat, which outlasts the post and holds every action. */
export function MyResponseRow({ response, now }) {
    const { post } = response;
    const progress = describeProgress({ member: useMember(), post, response, now });
    return (
        <ActivityRow
            post={post}
            details={[post.author.businessName, formatAge(response.createdAt, now)]}
            href={`/chat/${response.id}`}
        >
            {(progress ?? response.offerText) ? (
                <Text variant="small" numberOfLines={progress ? undefined : 2} className="mt-1">
                    {progress ?? `You: ${response.offerText}`}
                </Text>
            ) : null}
        </ActivityRow>
    );
}
