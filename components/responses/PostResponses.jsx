import { isListed } from "@goodturn/rules/postLife";
import { View } from "react-native";
import { responsesByState } from "../../utils/stateGroups";
import { Section, ShortList } from "../kit";
import { ResponseCard } from "./ResponseCard";

/** All of a post's responses for its author, and their own for anyone else. `responses` is a paged list. */
export function PostResponses({ member, post, now, responses }) {
    const { items } = responses;
    const isAuthor = member.id === post.authorId;
    if (!isAuthor && items.length === 0) return null;

    const empty = isListed(post, now)
        ? "No responses yet. Each one will show here, with a chat of its own."
        : "Nobody responded to this post.";

    return (
        <Section title={isAuthor ? "Responses" : "Your response"}>
            <ShortList list={responses} empty={empty} moreLabel="More responses">
                {items.length > 0 && (
                    <View role="list" className="gap-3">
                        {responsesByState(items, now)
                            .flatMap((group) => group.items)
                            .map((response) => (
                                <ResponseCard
                                    key={response.id}
                                    member={member}
                                    response={response}
                                    now={now}
                                />
                            ))}
                    </View>
                )}
            </ShortList>
        </Section>
    );
}
