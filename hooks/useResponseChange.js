import { ACCEPT_LIMITS, keepsAcceptedOnReopen, whyNotReopen } from "@goodturn/rules/postLife";
import { useDialog } from "../context/DialogContext";
import { useServices } from "../context/ServicesContext";
import { LEAVING_QUESTIONS, LEAVING_RING_QUESTION } from "../utils/responseWording";
import { showToast } from "../utils/toast";
import { useAction } from "./useAction";

/** Accepts, declines, withdraws or completes the response of a scene, `{member, post, response, now}`. */
export function useResponseChange(scene) {
    const { haptics } = useServices();
    const { confirm } = useDialog();
    const patch = useAction((send, action, path) => send("PATCH", path, { action }));

    async function askForMorePeople(post) {
        if (!keepsAcceptedOnReopen(post) || whyNotReopen(scene.member, post, scene.now)) return;
        const needsMore = await confirm({
            title: "Still need more people?",
            message: `Keep your post in the feed, and you can accept up to ${ACCEPT_LIMITS.help} helpers in all.`,
            confirmLabel: "Yes, keep asking",
            cancelLabel: "No, that's enough",
            icon: "people",
        });
        if (needsMore) await patch.run("reopen", `/posts/${post.id}`);
    }

    async function change(action) {
        const usual = LEAVING_QUESTIONS[action]?.(scene);
        const question = usual && scene.response.ringLeg ? LEAVING_RING_QUESTION : usual;
        if (question && !(await confirm({ ...question, isDanger: true }))) return;

        const { ok, result } = await patch.run(action, `/responses/${scene.response.id}`);
        if (!ok || question) return;

        haptics.success();
        if (result.state === "completed") showToast({ title: "Exchange completed" });
        if (action === "accept") await askForMorePeople(result.post);
    }

    return { change, busyAction: patch.busyWith, error: patch.error };
}
