import { useRouter } from "expo-router";
import { useState } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useIsCramped } from "../../hooks/useIsCramped";
import { useIsKeyboardOpen } from "../../hooks/useIsKeyboardOpen";
import { useMember } from "../../hooks/useMember";
import { MATCH_LOOKS } from "../../utils/matchWording";
import { POST_KINDS } from "../../utils/postKinds";
import { describeLeg } from "../../utils/ringWording";
import { ExchangePanel, ExchangeSheet } from "../exchanges/ExchangePanel";
import { MetSwaps } from "../exchanges/MetSwaps";
import { RemainderLink } from "../exchanges/RemainderLink";
import { Icon, Text } from "../kit";
import { ResponseActions } from "../responses/ResponseActions";
import { ResponseStateTag } from "../responses/ResponseStateTag";
import { BrokenRingNote } from "../rings/BrokenRingNote";

/** The post or ring that a chat is about, where its response stands, and what can be done about it. */
export function DealPanel({ response }) {
    const router = useRouter();
    const isKeyboardOpen = useIsKeyboardOpen();
    const mostHeight = useIsCramped() ? "max-h-[42%]" : "max-h-[56%]";
    const member = useMember();
    const [openTask, setOpenTask] = useState(null);
    const { post, ringLeg } = response;
    const { label, icon, tone } = ringLeg ? MATCH_LOOKS.ring : POST_KINDS[post.type];
    const isAgreed = ["accepted", "completed"].includes(response.state);
    const hasMissedOut = !isAgreed && member.id === response.responderId;

    return (
        <>
            {/* With the keyboard open, a small phone has room for this or for the messages. */}
            <View
                className={`mx-5 mb-2 overflow-hidden rounded-3xl border-2 border-line bg-panel ${mostHeight} ${isKeyboardOpen ? "hidden" : ""}`}
            >
                <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 px-4 py-3">
                    <Pressable
                        role="link"
                        disabled={post.isDeleted && !ringLeg}
                        onPress={() => router.push(ringLeg ? `/ring/${ringLeg.ringId}` : `/post/${post.id}`)}
                        className="min-h-11 gap-0.5 active:opacity-70"
                    >
                        <View className="flex-row flex-wrap items-center gap-1.5">
                            <Icon name={icon} tone={tone} size={14} />
                            <Text variant="label" tone={tone} className="max-w-[85%] grow">
                                {label}
                            </Text>
                            <ResponseStateTag response={response} />
                        </View>
                        <Text variant="strong" numberOfLines={ringLeg ? 3 : 2}>
                            {ringLeg ? describeLeg(response, member) : post.title}
                        </Text>
                    </Pressable>
                    <BrokenRingNote response={response} />
                    {hasMissedOut && post.remainderId && <RemainderLink remainderId={post.remainderId} />}
                    <ResponseActions response={response} />
                    <MetSwaps response={response} />
                    {isAgreed && <ExchangePanel response={response} onOpen={setOpenTask} />}
                </ScrollView>
            </View>
            {/* A phone unmounts whatever is inside a hidden view, so a sheet that is typed in stays outside it. */}
            {openTask && (
                <ExchangeSheet response={response} task={openTask} onClose={() => setOpenTask(null)} />
            )}
        </>
    );
}
