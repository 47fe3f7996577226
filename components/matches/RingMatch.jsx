import { useNavigation, useRouter } from "expo-router";
import { useServices } from "../../context/ServicesContext";
import { useAction } from "../../hooks/useAction";
import { useWhyNotWrite } from "../../hooks/useWhyNotWrite";
import { Button, Notice } from "../kit";
import { RingDiagram } from "../rings/RingDiagram";
import { RingLegs } from "../rings/RingLegs";

const seatOf = ({ id, author, offerText }) => ({ member: author, postId: id, gives: offerText });

/** A suggested ring, and the way to propose it. */
export function RingMatch({ post, match: { posts, ringId } }) {
    const router = useRouter();
    const navigation = useNavigation();
    const { haptics } = useServices();
    const whyNotSend = useWhyNotWrite("propose a ring");
    const [supplier, receiver] = posts;
    const seats = [post, receiver, supplier].map(seatOf);
    const propose = useAction((send) =>
        send("POST", `/posts/${post.id}/rings`, { postIds: [supplier.id, receiver.id] }),
    );

    async function handlePropose() {
        const { ok, result } = await propose.run();
        if (!ok || !navigation.isFocused()) return;
        haptics.tap();
        router.push(`/ring/${result.id}`);
    }

    return (
        <>
            <RingDiagram seats={seats} />
            <RingLegs seats={seats} />
            <Notice tone="red" message={propose.error?.message} />
            {ringId ? (
                <Button
                    variant="secondary"
                    isCompact
                    label="See the proposal"
                    onPress={() => router.push(`/ring/${ringId}`)}
                />
            ) : (
                <Button
                    isCompact
                    icon="sync"
                    label="Propose ring"
                    isBusy={propose.isBusy}
                    disabledReason={whyNotSend}
                    onPress={handlePropose}
                />
            )}
        </>
    );
}
