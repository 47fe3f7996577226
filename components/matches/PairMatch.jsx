import { useRouter } from "expo-router";
import { Pressable } from "react-native";
import { useMember } from "../../hooks/useMember";
import { useWhyNotWrite } from "../../hooks/useWhyNotWrite";
import { POST_KINDS } from "../../utils/postKinds";
import { describeDistance } from "../../utils/postWording";
import { Button, Icon } from "../kit";
import { MemberLine } from "../members/MemberLine";
import { PostGist } from "../posts/PostGist";

/** The other post of a two-way or one-way match, and the way to respond to it. */
export function PairMatch({ post, match: { kind, posts, responseId } }) {
    const router = useRouter();
    const member = useMember();
    const whyNotSend = useWhyNotWrite("respond");
    const [other] = posts;

    return (
        <>
            <Pressable
                role="link"
                onPress={() => router.push(`/post/${other.id}`)}
                className="gap-3 active:opacity-70"
            >
                <MemberLine
                    member={other.author}
                    details={[other.author.displayName, describeDistance(member, other)]}
                >
                    <Icon name="chevron-forward" tone="muted" />
                </MemberLine>
                <PostGist post={other} />
            </Pressable>
            {responseId ? (
                <Button
                    variant="secondary"
                    isCompact
                    icon="chatbubble-ellipses"
                    label="Open chat"
                    onPress={() => router.push(`/chat/${responseId}`)}
                />
            ) : (
                <Button
                    variant={kind === "two-way" ? "main" : "secondary"}
                    isCompact
                    icon={POST_KINDS.swap.icon}
                    label={POST_KINDS.swap.respondLabel}
                    disabledReason={whyNotSend}
                    onPress={() =>
                        router.push({
                            pathname: "/post/[id]",
                            params: { id: other.id, offer: post.offerText },
                        })
                    }
                />
            )}
        </>
    );
}
