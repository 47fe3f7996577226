import { whyNotPostRemainder } from "@goodturn/rules/exchanges";
import { isLive, whyNotClose, whyNotEdit, whyNotReopen } from "@goodturn/rules/postLife";
import { useRouter } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { usePostChange } from "../../../hooks/usePostChange";
import { RemainderSheet } from "../../exchanges/RemainderSheet";
import { Button, Notice } from "../../kit";
import { PostAgainButton } from "../PostAgainButton";

function Action(props) {
    return <Button isCompact className="grow" {...props} />;
}

export function AuthorActions({ member, post, now, responses }) {
    const router = useRouter();
    const isOffline = useIsOffline();
    const { change, busyAction, error } = usePostChange(post, responses);
    const [isPostingRest, setIsPostingRest] = useState(false);

    const allows = (whyNot) => !whyNot(member, post, now);
    const changing = (action) => ({
        isBusy: busyAction === action,
        isDisabled: isOffline || busyAction !== null,
        onPress: () => change(action),
    });

    return (
        <>
            <Notice tone="red" message={error?.message} />
            <View className="flex-row flex-wrap gap-2">
                {allows(whyNotEdit) && (
                    <Action label="Edit" onPress={() => router.push(`/post/${post.id}/edit`)} />
                )}
                {allows(whyNotPostRemainder) && (
                    <Action label="Some left?" className="w-full" onPress={() => setIsPostingRest(true)} />
                )}
                {allows(whyNotReopen) && (
                    <Action label="Reopen" variant="secondary" {...changing("reopen")} />
                )}
                {allows(whyNotClose) && <Action label="Close" variant="secondary" {...changing("close")} />}
                {!isLive(post, now) && <PostAgainButton post={post} className="grow" />}
                <Action label="Delete" variant="danger" {...changing("delete")} />
            </View>
            {isPostingRest && <RemainderSheet scene={{ post }} onClose={() => setIsPostingRest(false)} />}
        </>
    );
}
