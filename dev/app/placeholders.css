/* Tailwind's reset greys placeholders in a browser, where a phone uses the input's placeholderTextColor. */
input::placeholder,
textarea::placeholder {
    color: var(--placeholderTextColor) !important;
}
