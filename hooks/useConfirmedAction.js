import { useDialog } from "../context/DialogContext";
import { showFailure, showToast } from "../utils/toast";
import { useAction } from "./useAction";

/**
 * A write with no form: it asks first, and says in a toast how it went. `planFor(item)` gives
 * `{question, write(send), done}`: the dialog, the request, and the toast's title.
 */
export function useConfirmedAction(planFor) {
    const { confirm } = useDialog();
    const action = useAction((send, item) => planFor(item).write(send));

    async function run(item) {
        const { question, done } = planFor(item);
        if (!(await confirm(question))) return;
        const { ok, error } = await action.run(item);
        if (ok) showToast({ title: done });
        else showFailure("That didn't go through", error.message);
    }

    return { run, isBusy: action.isBusy };
}
