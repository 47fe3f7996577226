import { useRouter } from "expo-router";
import { Button } from "../components/kit";
import { DeadEnd } from "../components/shell/DeadEnd";
import { useSession } from "../hooks/useSession";

const STARTS = { signedIn: "/", needsProfile: "/setup", signedOut: "/welcome" };

export default function WrongTurn() {
    const router = useRouter();
    const { status } = useSession();
    return (
        <DeadEnd
            icon="trail-sign-outline"
            label="Page not found"
            title="Wrong turn"
            message="There is nothing here. The link may be old, or cut short."
        >
            <Button label="Back to Goodturn" onPress={() => router.dismissTo(STARTS[status])} />
        </DeadEnd>
    );
}
