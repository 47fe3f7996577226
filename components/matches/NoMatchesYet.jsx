import { MAX_SEARCH_LENGTH } from "@goodturn/rules/fields";
import { useRouter } from "expo-router";
import { NO_MATCHES_YET } from "../../utils/matchWording";
import { withQuery } from "../../utils/paths";
import { Button, Text } from "../kit";

/** Only a neighbour who has posted a swap can match, so this leads to those who could be invited. */
export function NoMatchesYet({ post }) {
    const router = useRouter();
    const q = [...post.wantText.replace(/\s+/g, " ")].slice(0, MAX_SEARCH_LENGTH).join("");

    return (
        <>
            <Text variant="small" tone="muted">
                {NO_MATCHES_YET}
            </Text>
            <Button
                isCompact
                variant="secondary"
                icon="search"
                label="Find a business to invite"
                onPress={() => router.push(withQuery("/screens/businesses", { q }))}
            />
        </>
    );
}
