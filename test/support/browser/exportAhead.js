// `npm test` builds the browser's app while other tests run, so that Playwright need not wait for it.
import exportWebApp from "./webExport.js";

await exportWebApp();
