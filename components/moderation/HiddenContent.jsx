import { useState } from "react";
import { View } from "react-native";
import { optionsOf } from "../../utils/postKinds";
import { SegmentedControl } from "../kit";
import { HiddenPosts } from "./HiddenPosts";
import { HiddenReferences } from "./HiddenReferences";

const KINDS = {
    posts: { label: "Posts", Content: HiddenPosts },
    references: { label: "References", Content: HiddenReferences },
};

export function HiddenContent() {
    const [kind, setKind] = useState("posts");
    const { Content } = KINDS[kind];
    return (
        <>
            <View className="px-5 pb-1 pt-2">
                <SegmentedControl options={optionsOf(KINDS)} value={kind} onChange={setKind} />
            </View>
            <Content />
        </>
    );
}
