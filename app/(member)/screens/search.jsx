import { useState } from "react";
import { Keyboard, View } from "react-native";
import { BackButton, Screen } from "../../../components/kit";
import { SearchBox } from "../../../components/search/SearchBox";
import { SearchResults } from "../../../components/search/SearchResults";
import { SearchStart } from "../../../components/search/SearchStart";
import { useSettledText } from "../../../hooks/useSearch";

export default function SearchNearby() {
    const [text, setText] = useState("");
    const [filter, setFilter] = useState("all");
    const q = useSettledText(text);

    function handleType(typed) {
        setText(typed);
        if (!typed) setFilter("all");
    }

    function openSaved(search) {
        Keyboard.dismiss();
        setText(search.q);
        setFilter(search.type ?? "all");
    }

    return (
        <Screen>
            <View className="flex-row items-center gap-3 border-b border-line px-5 py-3">
                <BackButton />
                <SearchBox
                    autoFocus
                    label="Search posts and businesses"
                    placeholder="Posts and businesses"
                    value={text}
                    onChange={handleType}
                    className="flex-1"
                />
            </View>
            {q ? (
                <SearchResults q={q} filter={filter} onFilter={setFilter} />
            ) : (
                <SearchStart onOpenSaved={openSaved} />
            )}
        </Screen>
    );
}
