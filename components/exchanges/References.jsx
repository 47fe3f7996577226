import { useMember } from "../../hooks/useMember";
import { usePagedList } from "../../hooks/usePagedList";
import { Section, ShortList } from "../kit";
import { Reference } from "./Reference";

export function References({ business }) {
    const member = useMember();
    const list = usePagedList(`/members/${business.id}/references`);
    return (
        <Section title="References">
            <ShortList
                list={list}
                empty="None yet. Each side can leave one after a completed exchange."
                moreLabel="More references"
            >
                {list.items.map((reference) => (
                    <Reference
                        key={reference.id}
                        reference={reference}
                        from={reference.author.businessName}
                        isOwn={reference.authorId === member.id}
                    />
                ))}
            </ShortList>
        </Section>
    );
}
