import { useRouter } from "expo-router";
import { useMember } from "../../hooks/useMember";
import { formatRadius } from "../../utils/format";
import { useIsPasskeyOffered } from "../../hooks/usePasskeys";
import { POST_KINDS } from "../../utils/postKinds";
import { NO_POSTS_YET } from "../../utils/postWording";
import { Button, EmptyState } from "../kit";
import { InviteNeighbourButton } from "../sharing/InviteNeighbour";

const INVITATIONS = {
    all: { idea: "Swap a service, share what you have spare or ask for a hand.", action: "Write a post" },
    swap: { idea: "Trade something you are good at for something you need.", action: "Offer a swap" },
    share: {
        idea: "Spare stock, old furniture and today's leftovers all find a use.",
        action: "Share something",
    },
    help: { idea: "A ladder, a second pair of hands or ten minutes of advice.", action: "Ask for help" },
};

export function EmptyFeed({ type }) {
    const router = useRouter();
    const { radiusKm } = useMember();
    const kind = POST_KINDS[type];
    const { idea, action } = INVITATIONS[type];
    // Under that offer, the picture would push the buttons out of sight.
    const hasRoomForPicture = !useIsPasskeyOffered();
    return (
        <EmptyState
            icon={hasRoomForPicture && `${kind?.icon ?? "storefront"}-outline`}
            tone={kind?.tone}
            message={NO_POSTS_YET}
            detail={`${idea} Posts within ${formatRadius(radiusKm)} of you will show here.`}
        >
            <Button
                label={action}
                onPress={() => router.push(kind ? `/post/new?type=${type}` : "/post/new")}
            />
            <InviteNeighbourButton />
        </EmptyState>
    );
}
