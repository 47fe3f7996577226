import { useRouter } from "expo-router";
import { View } from "react-native";
import { useMember } from "../../hooks/useMember";
import { useNow } from "../../hooks/useNow";
import { formatAge } from "../../utils/format";
import { POST_KINDS } from "../../utils/postKinds";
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
            <View className="flex-row items-center gap-3">
                <View className="flex-1 flex-row flex-wrap-reverse items-end gap-x-3 gap-y-1">
                    <Text variant="title" className="shrink grow basis-[200px]">
                        {post.title}
                    </Text>
                    {post.authorId === member.id && <Tag label="Yours" tone="purple" />}
                </View>
                {post.photoUrls.length > 0 && (
                    <View
                        className={`overflow-hidden rounded-2xl bg-track ${isBrief ? "h-14 w-14" : "mb-1 h-16 w-16 roomy:h-[88px] roomy:w-[104px]"}`}
                    >
                        <Photo photo={post.photoUrls[0]} />
                    </View>
                )}
            </View>
            {!isBrief && <PostGist post={post} />}
        </Card>
    );
}
