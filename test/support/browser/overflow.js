/** The text and controls that stick out of the window's sides, other than in a strip that scrolls sideways. */
export const findOverflow = (page) =>
    page.evaluate(() => {
        const isInStrip = (element) =>
            Boolean(element) &&
            (["auto", "scroll"].includes(getComputedStyle(element).overflowX) ||
                isInStrip(element.parentElement));

        function sticksOut(element) {
            const contents = document.createRange();
            contents.selectNodeContents(element);
            const canSpill = element.dir === "auto" && getComputedStyle(element).overflowX === "visible";
            return [element, ...(canSpill ? [contents] : [])]
                .map((box) => box.getBoundingClientRect())
                .some(
                    ({ left, right, width }) =>
                        width > 0 && (left < -1 || right > document.documentElement.clientWidth + 1),
                );
        }

        return [
            ...document.querySelectorAll(
                "[dir=auto], input, textarea, [role=button], [role=radio], [role=tab]",
            ),
        ]
            .filter(
                (element) =>
                    !element.closest("[aria-hidden=true]") &&
                    sticksOut(element) &&
                    !isInStrip(element.parentElement),
            )
            .map((element) => element.ariaLabel ?? element.textContent);
    });
