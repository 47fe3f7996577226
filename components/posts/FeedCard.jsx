import { useRouter } from "expo-router";
import { View } from "react-native";
import { useIsCramped } from "../../hooks/useIsCramped";
import { useMember } from "../../hooks/useMember";
import { useNow } from "../../hooks/useNow";
import { formatAge } from "../../utils/format";
import { POST_KINDS, URGENCY_LOOKS } from "../../utils/postKinds";
import { describeDistance } from "../../utils/postWording";
import { Card, Photo, Tag, Text } from "../kit";
import { MemberLine } from "../members/MemberLine";
import { PostGist } from "./PostGist";
import { PostTypeTag } from "./PostTypeTag";

/** A brief card stops at the title, to leave room for the map. */
export function FeedCard({ post, isBrief = false }) {
    const router = useRouter();
    const member = useMember();
    const now = useNow();
    const isCramped = useIsCramped();
    const photoSize = isBrief ? "h-14 w-14" : "mb-1 h-16 w-16 roomy:h-[88px] roomy:w-[104px]";
    return (
        <Card
            tone={POST_KINDS[post.type].tone}
            onPress={() => router.push(`/post/${post.id}`)}
            className="gap-2 roomy:gap-3"
        >
            <MemberLine
                member={post.author}
                details={[describeDistance(member, post), formatAge(post.createdAt, now)]}
                numberOfLines={2}
            >
                <View className="max-w-full flex-row flex-wrap gap-2">
                    <PostTypeTag type={post.type} />
                    {isBrief && post.urgency === "urgent" && <Tag {...URGENCY_LOOKS.urgent} />}
                    {post.authorId === member.id && <Tag label="Yours" tone="purple" />}
                </View>
            </MemberLine>
            <View className="flex-row flex-wrap items-center gap-3">
                <Text variant="title" className={isCramped ? "w-full" : "flex-1"}>
                    {post.title}
                </Text>
                {post.photoUrls.length > 0 && (
                    <View
                        className={`overflow-hidden rounded-2xl bg-track ${isCramped ? "mb-1 h-32 w-full" : photoSize}`}
                    >
                        <Photo photo={post.photoUrls[0]} />
                    </View>
                )}
            </View>
            {!isBrief && <PostGist post={post} />}
        </Card>
    );
}
