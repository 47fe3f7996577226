import { whyNotContribute } from "@goodturn/rules/refusals";
import { useRef } from "react";
import { useChatReading } from "../../hooks/useChatReading";
import { useMember } from "../../hooks/useMember";
import { Notice, Screen } from "../kit";
import { ChatSafetyButtons } from "../safety/ChatSafetyButtons";
import { ChatHeader } from "./ChatHeader";
import { Composer } from "./Composer";
import { DealPanel } from "./DealPanel";
import { MessageList } from "./MessageList";

const HAS_LEFT = "This member has left Goodturn, so you can't reply.";

export function Conversation({ conversation, thread }) {
    const { id, otherMember, response } = conversation;
    const member = useMember();
    const list = useRef(null);
    useChatReading(conversation, thread);

    const whyReadOnly = otherMember ? whyNotContribute(member)?.message : HAS_LEFT;
    const footer = whyReadOnly ? (
        <Notice tone="grey" icon="lock-closed" message={whyReadOnly} />
    ) : (
        <Composer
            conversationId={id}
            onSend={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
        />
    );

    return (
        <Screen footer={footer}>
            <ChatHeader otherMember={otherMember}>
                {otherMember && <ChatSafetyButtons otherMember={otherMember} messages={thread.messages} />}
            </ChatHeader>
            {response && <DealPanel response={response} />}
            <MessageList ref={list} conversation={conversation} thread={thread} />
        </Screen>
    );
}
