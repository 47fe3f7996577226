import { useRouter } from "expo-router";

/** Goes back, or to `fallback` when a link opened this screen and nothing lies behind it. */
export function useGoBack(fallback = "/") {
    const router = useRouter();
    return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
