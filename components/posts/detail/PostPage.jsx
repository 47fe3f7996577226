import { canHaveMatches } from "@goodturn/rules/matches";
import { isListed } from "@goodturn/rules/postLife";
import { useRouter } from "expo-router";
import { useMember } from "../../../hooks/useMember";
import { useNow } from "../../../hooks/useNow";
import { usePagedList } from "../../../hooks/usePagedList";
import { POST_KINDS } from "../../../utils/postKinds";
import { RemainderLink } from "../../exchanges/RemainderLink";
import { InnerScreen, Notice, Section } from "../../kit";
import { PostMatches } from "../../matches/PostMatches";
import { BusinessCard } from "../../members/BusinessCard";
import { Gallery } from "../../photos/Gallery";
import { PostResponses } from "../../responses/PostResponses";
import { RespondButton } from "../../responses/RespondButton";
import { ReportButton } from "../../safety/ReportButton";
import { SharePostButton } from "../../sharing/SharePostButton";
import { AuthorActions } from "./AuthorActions";
import { HiddenNotice } from "./HiddenNotice";
import { PostStory } from "./PostStory";
import { PostTerms } from "./PostTerms";

const CHECK_QUANTITY =
    "This is open again, and part of it has its own post. Check that the quantity is still right.";
const AT_HOME = "This is a home, so others see an approximate spot and never the address.";

export function PostPage({ post, suggestedOffer }) {
    const router = useRouter();
    const member = useMember();
    const now = useNow([post.expiresAt]);
    const responses = usePagedList(`/posts/${post.id}/responses`);
    const scene = { member, post, now };
    const isAuthor = member.id === post.authorId;
    const isOpen = isListed(post, now);
    // The author knows the terms, and has come for the answers.
    const isAnswered = isAuthor && (post.pendingCount > 0 || responses.items.length > 0);

    return (
        <InnerScreen
            label={post.areaLabel || "Nearby"}
            title={isAuthor ? "Your post" : `To ${POST_KINDS[post.type].label}`}
            actions={isOpen && <SharePostButton post={post} />}
            footer={
                isAuthor ? (
                    <AuthorActions {...scene} responses={responses.items} />
                ) : (
                    <RespondButton
                        {...scene}
                        ownResponses={responses.items}
                        suggestedOffer={suggestedOffer}
                    />
                )
            }
        >
            {post.isHidden && <HiddenNotice reason={post.hiddenReason} isAuthor={isAuthor} />}
            <Gallery photos={post.photoUrls} />
            <PostStory {...scene} />
            {post.remainderId && !isOpen && <RemainderLink remainderId={post.remainderId} />}
            <Notice tone="amber" message={post.remainderId && isOpen && isAuthor && CHECK_QUANTITY} />
            {isAnswered && <PostResponses {...scene} responses={responses} />}
            <PostTerms {...scene} />
            <Notice tone="grey" icon="shield-checkmark" message={isAuthor && post.atHome && AT_HOME} />
            {!isAnswered && <PostResponses {...scene} responses={responses} />}
            {canHaveMatches(member, post, now) && <PostMatches post={post} />}
            <Section title="Posted by">
                <BusinessCard
                    member={post.author}
                    onPress={() => router.push(`/business/${post.authorId}`)}
                />
            </Section>
            <ReportButton variant="quiet" isCompact report={{ targetType: "post", targetId: post.id }} />
        </InnerScreen>
    );
}
