/*
 * On a phone, a screen keeps its size while another covers it. In a browser the router takes it out of the layout,
 * so its list would measure every row as 0 px high, lose its place and mount them all.
 */
[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
}
