import { whyNotInvite } from "@goodturn/rules/search";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useAction } from "../../hooks/useAction";
import { useMember } from "../../hooks/useMember";
import { useWhyNotWrite } from "../../hooks/useWhyNotWrite";
import { POST_KINDS } from "../../utils/postKinds";
import { Button, Notice, SettingsRow, Sheet, Tag, Text } from "../kit";
import { OpenPosts } from "./OpenPosts";

const invitationsOf = (business) => `/members/${business.id}/invitations`;

function InvitationRow({ post, business, now }) {
    const refusal = whyNotInvite(useMember(), post, business, now);
    const invite = useAction(
        (send) => send("POST", `/posts/${post.id}/invitations`, { memberId: business.id }),
        {
            changes: [invitationsOf(business)],
        },
    );
    const { icon, tone, label } = POST_KINDS[post.type];

    return (
        <>
            <SettingsRow icon={icon} tone={tone} label={post.title} detail={refusal?.message ?? label}>
                {post.isInvited ? (
                    <Tag icon="checkmark" tone="green" label="Invited" />
                ) : (
                    <Button
                        isCompact
                        label="Invite"
                        aria-label={`Invite to ${post.title}`}
                        isBusy={invite.isBusy}
                        isDisabled={Boolean(refusal)}
                        onPress={() => invite.run()}
                    />
                )}
            </SettingsRow>
            <Notice tone="red" message={invite.error?.message} />
        </>
    );
}

export function InviteToPost({ business }) {
    const router = useRouter();
    const whyNot = useWhyNotWrite("invite them");
    const [isOpen, setIsOpen] = useState(false);

    function writePost() {
        setIsOpen(false);
        router.push("/post/new");
    }

    return (
        <>
            <Button
                icon="mail-open"
                label="Invite to my post"
                disabledReason={whyNot}
                onPress={() => setIsOpen(true)}
            />
            <Sheet title="Which post?" isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <Text tone="muted">
                    We&apos;ll point it out to {business.businessName}. A chat starts if they respond.
                </Text>
                <OpenPosts
                    path={invitationsOf(business)}
                    renderPost={(post, now) => <InvitationRow key={post.id} {...{ post, business, now }} />}
                    empty={
                        <Notice
                            message="You have no open posts."
                            actionLabel="Write a post"
                            onAction={writePost}
                        />
                    }
                />
            </Sheet>
        </>
    );
}
