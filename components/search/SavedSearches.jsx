import { Pressable, View } from "react-native";
import { useSavedSearches } from "../../hooks/useSavedSearches";
import { POST_KINDS } from "../../utils/postKinds";
import { IconButton, IconTile, Notice, Panel, Section, ShortList, Text } from "../kit";

function SavedSearchRow({ search, onOpen, onRemove, isBusy }) {
    const kind = POST_KINDS[search.type];
    const scope = kind ? `${kind.label} posts` : "All posts";
    return (
        <Panel isFlush className="flex-row items-center pr-1">
            <Pressable
                role="button"
                aria-label={`${search.q}, ${scope}`}
                onPress={onOpen}
                className="flex-1 flex-row items-center gap-3 p-3 active:opacity-70"
            >
                <IconTile icon="bookmark" tone={kind?.tone ?? "purple"} />
                <View className="flex-1">
                    <Text variant="strong">{search.q}</Text>
                    <Text variant="small" tone="muted">
                        {scope}
                    </Text>
                </View>
            </Pressable>
            <IconButton
                icon="close"
                label={`Remove ${search.q}`}
                variant="plain"
                isDisabled={isBusy}
                onPress={onRemove}
            />
        </Panel>
    );
}

export function SavedSearches({ onOpen }) {
    const { remove, ...list } = useSavedSearches();

    return (
        <Section title="Saved searches">
            <Notice tone="red" message={remove.error?.message} />
            <ShortList
                list={list}
                empty="Waiting for something? Search for it and save the search, and we'll tell you when a neighbour posts it."
            >
                {list.items.map((search) => (
                    <SavedSearchRow
                        key={search.id}
                        search={search}
                        isBusy={remove.isBusy}
                        onOpen={() => onOpen(search)}
                        onRemove={() => remove.run(search)}
                    />
                ))}
            </ShortList>
        </Section>
    );
}
