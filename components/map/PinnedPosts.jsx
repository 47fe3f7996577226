import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useServerData } from "../../hooks/useServerData";
import { formatNumber } from "../../utils/format";
import { IconButton, LoadingState, Notice, Text } from "../kit";
import { FeedCard } from "../posts/FeedCard";

const styles = StyleSheet.create({ overMap: { pointerEvents: "box-none" } });

function PinnedPost({ id }) {
    const { data: post, error, refresh } = useServerData(`/posts/${id}`);
    useAnnouncement(post?.title);
    if (post) return <FeedCard post={post} isBrief />;
    if (!error) return <LoadingState count={1} isCompact />;
    if (error.isGone) return <Notice tone="grey" message="This post is no longer available." />;
    return <Notice tone="grey" message={error.message} onAction={refresh} />;
}

/** The card of the post under a pin, with steps through the others where several share the spot. */
export function PinnedPosts({ ids, onClose }) {
    const [shownId, setShownId] = useState(null);
    const index = Math.max(0, ids.indexOf(shownId));
    const step = (by) => setShownId(ids.at((index + by) % ids.length));

    return (
        // Google's mark at the foot of the map has to stay in view.
        <View className="absolute inset-x-2 bottom-9 top-2 justify-end gap-1.5" style={styles.overMap}>
            <View className="flex-row items-center gap-1.5 px-1" style={styles.overMap}>
                <IconButton icon="close" label="Close card" onPress={onClose} />
                {ids.length > 1 && (
                    <View className="h-11 flex-row items-center rounded-2xl border-2 border-line bg-panel">
                        <IconButton
                            icon="chevron-back"
                            label="Previous post"
                            variant="plain"
                            tone="ink"
                            onPress={() => step(-1)}
                        />
                        <Text
                            variant="smallStrong"
                            maxFontSizeMultiplier={1.2}
                        >{`${formatNumber(index + 1)} of ${formatNumber(ids.length)} here`}</Text>
                        <IconButton
                            icon="chevron-forward"
                            label="Next post"
                            variant="plain"
                            tone="ink"
                            onPress={() => step(1)}
                        />
                    </View>
                )}
            </View>
            <ScrollView alwaysBounceVertical={false} className="grow-0 rounded-[20px]">
                <PinnedPost id={ids[index]} />
            </ScrollView>
        </View>
    );
}
