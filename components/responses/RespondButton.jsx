import { LIVE_STATES, standingAt, whyNotRespond } from "@goodturn/rules/responses";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useWhyNotWrite } from "../../hooks/useWhyNotWrite";
import { POST_KINDS } from "../../utils/postKinds";
import { Button } from "../kit";
import { RespondSheet } from "./RespondSheet";

const UNBROKEN_STATES = [...LIVE_STATES, "completed"];

/** The main action on a neighbour's post: respond to it, or go to the chat of the response already made. */
export function RespondButton({ member, post, now, ownResponses, suggestedOffer }) {
    const router = useRouter();
    const whyNotSend = useWhyNotWrite("respond");
    const refusal = whyNotRespond(member, post, ownResponses, now);
    const [isWriting, setIsWriting] = useState(Boolean(suggestedOffer) && !refusal);
    const { icon, respondLabel } = POST_KINDS[post.type];
    const current = ownResponses.find((response) =>
        UNBROKEN_STATES.includes(standingAt(response, post, now).state),
    );

    function openChat({ id }) {
        setIsWriting(false);
        router.push(`/chat/${id}`);
    }

    return (
        <>
            {current ? (
                <Button label="Open chat" icon="chatbubble-ellipses" onPress={() => openChat(current)} />
            ) : (
                <Button
                    label={respondLabel}
                    icon={icon}
                    disabledReason={refusal?.message ?? whyNotSend}
                    onPress={() => setIsWriting(true)}
                />
            )}
            <RespondSheet
                post={post}
                suggestedOffer={suggestedOffer}
                disabledReason={whyNotSend}
                isOpen={isWriting}
                onClose={() => setIsWriting(false)}
                onSent={openChat}
            />
        </>
    );
}
