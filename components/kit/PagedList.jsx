import { listPropsOf, usePagedList } from "../../hooks/usePagedList";
import { List } from "./List";

/** A List of whatever `path` answers, page by page. */
export function PagedList({ path, ...list }) {
    return <List {...listPropsOf(usePagedList(path))} {...list} />;
}
