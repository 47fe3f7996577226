import { useRouter } from "expo-router";
import { useNow } from "../../../hooks/useNow";
import { usePagedList } from "../../../hooks/usePagedList";
import { surplusToRepeat } from "../../../utils/surplus";
import { SettingsRow } from "../../kit";

const MOST_SHOWN = 2;

/** Heads a new post, for the member who gives the same food away day after day. */
export function RecentSurplus() {
    const router = useRouter();
    const now = useNow();
    const { items } = usePagedList("/members/me/posts");

    return surplusToRepeat(items, now)
        .slice(0, MOST_SHOWN)
        .map(({ id, title }) => (
            <SettingsRow
                key={id}
                icon="repeat"
                tone="green"
                label="Post again"
                detail={title}
                onPress={() => router.replace(`/post/new?from=${id}`)}
            />
        ));
}
