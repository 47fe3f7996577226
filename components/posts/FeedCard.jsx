import { useRouter } from "expo-router";
import { View } from "react-native";
import { useMember } from "../../hooks/useMember";
import { useNow } from "../../hooks/useNow";
import { formatAge } from "../../utils/format";
import { POST_KINDS } from "../../utils/postKinds";
import { describeDistance } from "../../utils/postWording";
import { Card, Tag, Text } from "../kit";
import { MemberLine } from "../members/MemberLine";
import { PostGist } from "./PostGist";
import { PostTypeTag } from "./PostTypeTag";

/** A brief card stops at the title, to leave room for the map. */
export function FeedCard({ post, isBrief = false }) {
    const router = useRouter();
    const member = useMember();
    const now = useNow();
    return (
        <Card
            tone={POST_KINDS[post.type].tone}
            onPress={() => router.push(`/post/${post.id}`)}
            className="gap-3"
        >
            <MemberLine
                member={post.author}
                details={[describeDistance(member, post), formatAge(post.createdAt, now)]}
                numberOfLines={2}
            >
                <PostTypeTag type={post.type} />
            </MemberLine>
            <View className="flex-row flex-wrap-reverse items-end gap-3">
                <Text variant="title" className="shrink grow basis-[200px]">
                    {post.title}
                </Text>
                {post.authorId === member.id && <Tag label="Yours" tone="purple" />}
            </View>
            {!isBrief && <PostGist post={post} />}
        </Card>
    );
}
