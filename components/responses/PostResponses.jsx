import { isListed } from "@goodturn/rules/postLife";
import { View } from "react-native";
import { responsesByState } from "../../utils/stateGroups";
import { Button, LoadingState, Notice, Section, Text } from "../kit";
import { ResponseCard } from "./ResponseCard";

/** All of a post's responses for its author, and their own for anyone else. `responses` is a paged list. */
export function PostResponses({ member, post, now, responses }) {
    const { items, error, isLoading, hasMore, isLoadingMore, refresh, loadMore } = responses;
    const isAuthor = member.id === post.authorId;
    if (!isAuthor && items.length === 0) return null;

    return (
        <Section title={isAuthor ? "Responses" : "Your response"}>
            {items.length > 0 && (
                <View role="list" className="gap-3">
                    {responsesByState(items, now)
                        .flatMap((group) => group.items)
                        .map((response) => (
                            <ResponseCard key={response.id} member={member} response={response} now={now} />
                        ))}
                </View>
            )}
            {isLoading && <LoadingState count={1} isCompact />}
            {!isLoading && !error && items.length === 0 && (
                <Text variant="small" tone="muted">
                    {isListed(post, now)
                        ? "No responses yet. Each one will show here, with a chat of its own."
                        : "Nobody responded to this post."}
                </Text>
            )}
            <Notice tone="grey" message={error?.message} onAction={refresh} />
            {hasMore && (
                <Button variant="quiet" label="Show more" isBusy={isLoadingMore} onPress={loadMore} />
            )}
        </Section>
    );
}
