import { whyNotJudge } from "@goodturn/rules/moderation";
import { useRouter } from "expo-router";
import { View } from "react-native";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useMember } from "../../hooks/useMember";
import { formatDay } from "../../utils/format";
import { Button, Card, EmptyState, PagedList, Text } from "../kit";
import { MemberLine } from "../members/MemberLine";
import { SuspensionButton } from "./SuspensionButton";

const CAUSES = { reports: "Hidden by reports", moderator: "Hidden by a moderator" };

const unhiding = ({ id }) => ({
    question: {
        title: "Unhide this post?",
        message: "If it is still open, it goes back in the feed. Its author will be told.",
        confirmLabel: "Unhide",
        icon: "eye",
    },
    write: (send) => send("DELETE", `/moderation/hidden-posts/${id}`),
    done: "Post restored",
});

export function HiddenPosts() {
    const router = useRouter();
    const moderator = useMember();
    const unhide = useConfirmedAction(unhiding);

    const renderPost = ({ item: post }) => (
        <Card tone="red" role="article" className="gap-3">
            <MemberLine member={post.author} details={[CAUSES[post.hiddenBy], formatDay(post.hiddenAt)]} />
            <View className="gap-1">
                <Text variant="title">{post.title}</Text>
                <Text variant="small" tone="muted" numberOfLines={2}>
                    {post.description}
                </Text>
            </View>
            <View className="flex-row flex-wrap gap-2">
                <Button
                    isCompact
                    className="grow"
                    variant="secondary"
                    label="Open post"
                    onPress={() => router.push(`/post/${post.id}`)}
                />
                <Button
                    isCompact
                    className="grow"
                    icon="eye"
                    label="Unhide"
                    disabledReason={whyNotJudge(moderator, post.authorId)?.message}
                    onPress={() => unhide.run(post)}
                />
            </View>
            <SuspensionButton member={post.author} />
        </Card>
    );

    return (
        <PagedList
            path="/moderation/hidden-posts"
            renderItem={renderPost}
            empty={<EmptyState icon="eye-outline" tone="green" message="No posts are hidden." />}
        />
    );
}
