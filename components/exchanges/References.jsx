import { useMember } from "../../hooks/useMember";
import { usePagedList } from "../../hooks/usePagedList";
import { Button, LoadingState, Notice, Section, Text } from "../kit";
import { Reference } from "./Reference";

export function References({ business }) {
    const member = useMember();
    const list = usePagedList(`/members/${business.id}/references`);
    return (
        <Section title="References">
            {list.isLoading && <LoadingState count={1} isCompact />}
            {list.items.map((reference) => (
                <Reference
                    key={reference.id}
                    reference={reference}
                    from={reference.author.businessName}
                    isOwn={reference.authorId === member.id}
                />
            ))}
            {list.items.length === 0 && !list.isLoading && !list.error && (
                <Text variant="small" tone="muted">
                    None yet. Each side can leave one after a completed exchange.
                </Text>
            )}
            <Notice tone="grey" message={list.error?.message} onAction={list.refresh} />
            {list.hasMore && (
                <Button
                    variant="secondary"
                    isCompact
                    label="More references"
                    isBusy={list.isLoadingMore}
                    onPress={list.loadMore}
                />
            )}
        </Section>
    );
}
