import { isLive, whyNotClose, whyNotEdit, whyNotReopen } from "@goodturn/rules/postLife";
import { useRouter } from "expo-router";
import { View } from "react-native";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { usePostChange } from "../../../hooks/usePostChange";
import { Button, Notice } from "../../kit";

function Action(props) {
    return <Button isCompact className="grow" {...props} />;
}

export function AuthorActions({ member, post, now }) {
    const router = useRouter();
    const isOffline = useIsOffline();
    const { change, busyAction, error } = usePostChange(post);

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
                {allows(whyNotReopen) && (
                    <Action label="Reopen" variant="secondary" {...changing("reopen")} />
                )}
                {allows(whyNotClose) && <Action label="Close" variant="secondary" {...changing("close")} />}
                {!isLive(post, now) && (
                    <Action
                        label="Post again"
                        icon="repeat"
                        onPress={() => router.push(`/post/new?from=${post.id}`)}
                    />
                )}
                <Action label="Delete" variant="danger" {...changing("delete")} />
            </View>
        </>
    );
}
