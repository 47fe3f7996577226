import { View } from "react-native";
import { formatAge } from "../../../utils/format";
import { describeDistance, describeLifetime } from "../../../utils/postWording";
import { Byline, Text } from "../../kit";
import { PostStateTag } from "../PostStateTag";
import { PostTypeTag } from "../PostTypeTag";

export function PostStory({ member, post, now }) {
    const isAuthor = member.id === post.authorId;
    return (
        <View className="gap-3">
            <View className="flex-row flex-wrap gap-2">
                <PostTypeTag type={post.type} />
                <PostStateTag post={post} now={now} />
            </View>
            <View className="gap-1">
                <Text variant="headline" role="heading" aria-level={2} selectable>
                    {post.title}
                </Text>
                {!isAuthor && (
                    <Text variant="smallStrong" className="mt-1">
                        {post.author.businessName}
                    </Text>
                )}
                <Byline
                    parts={[
                        describeDistance(member, post),
                        formatAge(post.createdAt, now),
                        isAuthor && describeLifetime(post, now),
                    ]}
                />
            </View>
            <Text selectable>{post.description}</Text>
        </View>
    );
}
