import { hasToggleOn } from "@goodturn/rules/notices";
import { isSameSearch, savedSearchSchema, whyNotSaveSearch } from "@goodturn/rules/search";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useMember } from "../../hooks/useMember";
import { useSavedSearches } from "../../hooks/useSavedSearches";
import { showToast } from "../../utils/toast";
import { Button, Notice } from "../kit";

export function SaveSearchButton({ search }) {
    const member = useMember();
    const isOffline = useIsOffline();
    const { items, save, remove } = useSavedSearches();
    if (isOffline || !savedSearchSchema.safeParse(search).success) return null;
    const saved = items.find((other) => isSameSearch(search, other));

    async function handleSave() {
        const message = hasToggleOn(member, "savedSearches")
            ? "We'll tell you when a new post fits."
            : "To hear of new posts, turn on Saved searches under Notifications.";
        if ((await save.run(search)).ok) showToast({ title: "Search saved", message });
    }

    const button = saved
        ? { icon: "bookmark", label: "Remove saved search", onPress: () => remove.run(saved) }
        : {
              icon: "bookmark-outline",
              label: "Save this search",
              disabledReason: whyNotSaveSearch(items)?.message,
              onPress: handleSave,
          };
    return (
        <>
            <Button isCompact variant="secondary" isBusy={save.isBusy || remove.isBusy} {...button} />
            <Notice tone="red" message={(saved ? remove : save).error?.message} />
        </>
    );
}
